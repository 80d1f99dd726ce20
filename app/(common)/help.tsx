import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideRow } from '@/components/help/guide-row';
import { GUIDES } from '@/components/help/guides';
import { TutorialList } from '@/components/help/tutorial-list';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { useAccount } from '@/contexts/account-context';
import { hasRole } from '@/domain/account/user';

export default function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const addButton = user.role === 'admin' && (
    <Button icon="add" label={t('help.add')} onPress={() => router.navigate('/admin/tutorials/new')} />
  );

  return (
    <Screen title={t('home.menu.help')} footer={addButton}>
      <SectionLabel>{t('help.tutorials')}</SectionLabel>
      <TutorialList />
      <SectionLabel>{t('help.guides')}</SectionLabel>
      {GUIDES.filter(({ roles }) => hasRole(user, roles)).map((guide) => (
        <GuideRow key={guide.name} guide={guide} />
      ))}
    </Screen>
  );
}

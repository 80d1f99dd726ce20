import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import type { family } from '@/locales/en/family';

type Subject = keyof typeof family.unavailable;

const ICON_BY_SUBJECT: Record<Subject, IconName> = {
  relative: 'people-outline',
  student: 'school-outline',
  code: 'key-outline',
  invitation: 'lock-closed-outline',
  authorization: 'lock-closed-outline',
  records: 'lock-closed-outline',
};

/** For a screen whose record is gone or closed to this account. An old notification or a link can open one. */
export function UnavailableState({ subject }: { subject: Subject }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICON_BY_SUBJECT[subject]}
      title={t(`family.unavailable.${subject}.title`)}
      message={t(`family.unavailable.${subject}.message`)}
      action={<Button variant="secondary" label={t('family.open')} onPress={() => router.dismissTo('/family')} />}
    />
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAccount } from '@/contexts/account-context';
import { LinkStudentSheet } from './link-student-sheet';

export function NoStudents(): ReactNode {
  const { t } = useTranslation();
  const isMaster = useAccount().user.role === 'master';
  const [isLinking, setIsLinking] = useState(false);
  return (
    <>
      <EmptyState
        icon="school-outline"
        title={t('home.noStudents.title')}
        message={t(isMaster ? 'home.noStudents.message' : 'family.link.askMaster')}
        action={
          isMaster && <Button icon="link-outline" label={t('family.link.title')} onPress={() => setIsLinking(true)} />
        }
      />
      {isLinking && <LinkStudentSheet onClose={() => setIsLinking(false)} />}
    </>
  );
}

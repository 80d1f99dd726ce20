import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FamilyActions } from '@/components/family/family-actions';
import { FamilyStudents } from '@/components/family/family-students';
import { RelativeList } from '@/components/family/relative-list';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { useFamilyMembers } from '@/hooks/family/use-family-members';
import { useFamilyStudents } from '@/hooks/family/use-students-today';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';
import { combineLoadables } from '@/utils/loadable';

export default function FamilyScreen(): ReactNode {
  const { t } = useTranslation();
  const family = combineLoadables(useFamilyMembers(), useFamilyStudents());
  useMarkSubjectRead('family');

  return (
    <Screen isTab title={t('family.title')}>
      <FamilyActions />
      <LoadableView loadable={family}>
        {([members, students]) => (
          <>
            <RelativeList members={members} />
            <FamilyStudents students={students} />
          </>
        )}
      </LoadableView>
    </Screen>
  );
}

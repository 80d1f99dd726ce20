import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Draft } from '@/components/school/form-sheet';
import { GroupSheet } from '@/components/school/group-sheet';
import { RecordList } from '@/components/school/record-list';
import { StudentSetRow } from '@/components/school/student-set-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { Group } from '@/domain/school/group';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { getRecordName, useRecordSearch } from '@/hooks/school/use-record-search';
import { useEnrolledStudents, useSortedByName } from '@/hooks/school/use-school-records';

export default function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const search = useRecordSearch(useSortedByName(useGateCollection('groups')), getRecordName);
  const getGroupStudents = useEnrolledStudents('groupId');
  const [draft, setDraft] = useState<Draft<Group> | null>(null);

  return (
    <Screen
      title={t('home.menu.groups')}
      isScrollable={false}
      footer={<Button icon="add" label={t('school.groups.add')} onPress={() => setDraft({ id: null, name: '' })} />}
    >
      <RecordList
        search={search}
        searchLabel={t('school.groups.search')}
        renderRecord={(group) => (
          <StudentSetRow
            id={group.id}
            icon="albums-outline"
            title={group.name}
            studentCount={getGroupStudents(group.id).length}
            onEdit={() => setDraft(group)}
          />
        )}
        emptyState={<EmptyState icon="albums-outline" {...t('school.groups.empty', { returnObjects: true })} />}
      />
      {draft && <GroupSheet group={draft} onClose={() => setDraft(null)} />}
    </Screen>
  );
}

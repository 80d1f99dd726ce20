import { router } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FamilyRow } from '@/components/people/family-row';
import { ListSummary } from '@/components/school/list-controls';
import { RecordList } from '@/components/school/record-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { Family } from '@/domain/family/family';
import { getFirstName } from '@/domain/text/names';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useRecordSearch } from '@/hooks/school/use-record-search';
import { useEnrolledStudents, useSortedByName } from '@/hooks/school/use-school-records';
import { formatList } from '@/utils/format';

export default function FamiliesScreen(): ReactNode {
  const { t } = useTranslation();
  const users = useGateCollection('users');
  const getFamilyStudents = useEnrolledStudents('familyId');
  const getSearchText = useCallback(
    (family: Family) =>
      [family, ...family.memberIds.map((userId) => users.get(userId)), ...getFamilyStudents(family.id)]
        .map((record) => record?.name)
        .join(' '),
    [users, getFamilyStudents],
  );
  const search = useRecordSearch(useSortedByName(useGateCollection('families')), getSearchText);
  const familyCount = search.matches.length;

  function formatStudents({ id }: Family): string {
    const firstNames = getFamilyStudents(id).map(({ name }) => getFirstName(name));
    return formatList(firstNames, t) || t('school.studentCount', { count: 0 });
  }

  return (
    <Screen
      title={t('home.menu.families')}
      isScrollable={false}
      footer={<Button icon="add" label={t('people.families.add')} onPress={() => router.push('/admin/families/new')} />}
    >
      <RecordList
        search={search}
        searchLabel={t('people.families.search')}
        toolbar={familyCount > 0 && <ListSummary label={t('people.families.count', { count: familyCount })} />}
        renderRecord={(family) => <FamilyRow family={family} detail={formatStudents(family)} />}
        emptyState={<EmptyState icon="people-outline" {...t('people.families.empty', { returnObjects: true })} />}
      />
    </Screen>
  );
}

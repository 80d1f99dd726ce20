import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccessEventRow } from '@/components/logs/access-event-row';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { layout } from '@/constants/layout';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { indexById } from '@/domain/gate/gate-records';
import { usePagedQuery } from '@/hooks/data/use-paged-query';
import { useFamilyMembers } from '@/hooks/family/use-family-members';
import type { StudentToday } from '@/hooks/family/use-students-today';
import { useTransitionText } from '@/hooks/gate/use-transition-text';
import { combineLoadables, getLoadedData } from '@/utils/loadable';
import { StudentSummary } from './student-summary';

const ICON_BY_TRANSITION_TYPE = {
  entry: { name: 'enter-outline', tone: 'success' },
  release: { name: 'exit-outline', tone: 'link' },
} as const;

function HistoryHeader({ today, label }: { today: StudentToday; label: string }): ReactNode {
  return (
    <View style={layout.stack}>
      <StudentSummary today={today} />
      <SectionLabel>{label}</SectionLabel>
    </View>
  );
}

function EmptyHistory(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="footsteps-outline"
      title={t('family.student.emptyHistory.title')}
      message={t('family.student.emptyHistory.message')}
    />
  );
}

/** For the master, who may read the access log of the family's students. */
export function FullStudentHistory({ today }: { today: StudentToday }): ReactNode {
  const { t } = useTranslation();
  const { student } = today;
  const { documents, loadNextPage } = usePagedQuery(accessEventsCollection, {
    where: [
      ['familyId', '==', student.familyId],
      ['studentId', '==', student.id],
    ],
    orderBy: [['at', 'desc']],
  });
  const history = combineLoadables(documents, useFamilyMembers());
  const [events, members] = getLoadedData(history) ?? [[], []];
  const people = { users: indexById(members), students: indexById([student]) };

  return (
    <List
      header={<HistoryHeader today={today} label={t('family.student.history')} />}
      items={events}
      getKey={({ id }) => id}
      renderItem={(event) => <AccessEventRow event={event} people={people} />}
      onEndReached={loadNextPage}
      emptyState={<LoadableView loadable={history}>{() => <EmptyHistory />}</LoadableView>}
    />
  );
}

/** For the other relatives, who may read only today's status. */
export function TodayStudentHistory({ today }: { today: StudentToday }): ReactNode {
  const { t } = useTranslation();
  const getTransitionText = useTransitionText();
  return (
    <List
      header={<HistoryHeader today={today} label={t('family.student.historyToday')} />}
      items={[...today.status.transitions].reverse()}
      getKey={({ accessEventId }) => accessEventId}
      renderItem={(transition) => (
        <Row
          leading={<IconTile {...ICON_BY_TRANSITION_TYPE[transition.type]} />}
          title={getTransitionText(transition)}
        />
      )}
      emptyState={<EmptyHistory />}
    />
  );
}

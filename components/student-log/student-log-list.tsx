import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveList } from '@/components/gate/live-list';
import { SectionLabel } from '@/components/ui/section-label';
import type { StudentLogHeader, StudentLogItem } from '@/domain/student-log/student-log';
import { joinDetails } from '@/utils/format';
import { StudentLogRow } from './student-log-row';
import type { StudentRowTarget } from './student-row';

function SectionHeader({ header }: { header: StudentLogHeader }): ReactNode {
  const { t } = useTranslation();
  const text =
    header.type === 'notCollectedHeader'
      ? joinDetails(t('studentLog.states.notCollected'), String(header.studentCount))
      : joinDetails(
          header.exitSchedule?.time ?? t('studentLog.noSchedule'),
          t('studentLog.stillHere', { presentCount: header.presentCount, studentCount: header.studentCount }),
        );
  return (
    <View style={styles.header}>
      <SectionLabel>{text}</SectionLabel>
    </View>
  );
}

interface StudentLogListProps extends Pick<StudentRowTarget, 'onOpen'> {
  items: readonly StudentLogItem[];
  emptyState: ReactNode;
}

/** `onOpen` must keep its identity between renders, or every visible row renders again. */
export function StudentLogList({ items, emptyState, onOpen }: StudentLogListProps): ReactNode {
  return (
    <LiveList
      items={items}
      getKey={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={(item) =>
        item.type === 'student' ? (
          <StudentLogRow student={item.student} lateMinuteCount={item.lateMinuteCount} onOpen={onOpen} />
        ) : (
          <SectionHeader header={item} />
        )
      }
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 4 } });

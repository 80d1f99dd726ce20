import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/choice-rows';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { NoMatches } from '@/components/ui/no-matches';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { MAX_NOTICE_BATCH_SIZE } from '@/domain/attendance/commands';
import { type StudentWithGroup, useStudentsWithNoEntry } from '@/hooks/attendance/use-students-with-no-entry';
import { useRecordSearch } from '@/hooks/school/use-record-search';
import { toggleItem } from '@/utils/selection';
import { MarkAbsentButton } from './mark-absent-button';

function getSearchText({ student, groupName }: StudentWithGroup): string {
  return `${student.name} ${groupName}`;
}

function AbsenceSelection({ candidates }: { candidates: StudentWithGroup[] }): ReactNode {
  const { t } = useTranslation();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const { query, setQuery, matches } = useRecordSearch(candidates, getSearchText);
  // A student who enters after being checked is no longer a candidate, and must not be marked absent.
  const selectedIds = candidates.map(({ student }) => student.id).filter((id) => checkedIds.includes(id));
  const selectableIds = matches.slice(0, MAX_NOTICE_BATCH_SIZE).map(({ student }) => student.id);
  const selectAllLabel =
    matches.length > MAX_NOTICE_BATCH_SIZE
      ? t('attendance.noEntry.selectFirst', { count: MAX_NOTICE_BATCH_SIZE })
      : t('attendance.noEntry.selectAll');

  function renderCandidate({ student, groupName }: StudentWithGroup): ReactNode {
    const isChecked = selectedIds.includes(student.id);
    return (
      <CheckboxRow
        title={student.name}
        subtitle={groupName}
        leading={<Photo name={student.name} url={student.photoUrl} />}
        isChecked={isChecked}
        isDisabled={!isChecked && selectedIds.length >= MAX_NOTICE_BATCH_SIZE}
        onChange={() => setCheckedIds(toggleItem(selectedIds, student.id))}
      />
    );
  }

  return (
    <>
      <SearchField label={t('attendance.noEntry.search')} value={query} onChange={setQuery} />
      <View style={[layout.row, styles.summary]}>
        <Text variant="caption" color="muted" style={layout.fill}>
          {t('attendance.noEntry.studentCount', { count: matches.length })}
        </Text>
        {selectedIds.length > 0 ? (
          <TextButton label={t('common.clear')} onPress={() => setCheckedIds([])} />
        ) : (
          <TextButton label={selectAllLabel} onPress={() => setCheckedIds(selectableIds)} />
        )}
      </View>
      <List
        items={matches}
        getKey={({ student }) => student.id}
        renderItem={renderCandidate}
        emptyState={<NoMatches />}
      />
      <View style={styles.footer}>
        <MarkAbsentButton studentIds={selectedIds} />
      </View>
    </>
  );
}

/** Today's students with no entry, from which staff create absence notices in bulk. */
export function NoEntryList(): ReactNode {
  const { t } = useTranslation();
  const students = useStudentsWithNoEntry();
  const emptyState = (
    <EmptyState
      icon="checkmark-done"
      title={t('attendance.noEntry.empty.title')}
      message={t('attendance.noEntry.empty.message')}
    />
  );
  return (
    <LoadableView loadable={students}>
      {(candidates) => (candidates.length > 0 ? <AbsenceSelection candidates={candidates} /> : emptyState)}
    </LoadableView>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: -SPACING.tight },
  footer: { paddingBottom: SPACING.gutter },
});

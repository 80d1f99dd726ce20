import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import type { ImportSummary } from '@/domain/roster/commands';
import { addNoticeNames } from '@/domain/roster/import-batches';
import type { RosterImport } from '@/stores/roster/roster-import';
import { IssueList } from './issue-list';
import { UnlistedStudents } from './unlisted-students';

export function ImportResult({
  rosterImport,
  summary,
}: {
  rosterImport: RosterImport;
  summary: ImportSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { importId, plan, comparison } = rosterImport;
  const notices = useMemo(() => addNoticeNames(summary.notices, plan), [summary, plan]);
  const hasNewRelatives = summary.createdRelativeCount > 0;
  const hasSkippedRows = comparison.hasUnidentifiedRow || notices.some(({ cause }) => cause === 'studentIdInUse');

  const footer = (
    <>
      {hasNewRelatives && (
        <Button
          icon="print-outline"
          label={t('roster.result.printLetters')}
          onPress={() => router.replace('/admin/print')}
        />
      )}
      <Button
        variant={hasNewRelatives ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={() => router.dismissTo('/')}
      />
    </>
  );
  return (
    <Screen title={t('roster.title')} footer={footer}>
      <Card>
        <View style={layout.row}>
          <IconTile name="checkmark-circle" size={56} tone="success" />
          <View style={layout.fill}>
            <Text role="heading" variant="heading">
              {t('roster.result.title')}
            </Text>
            <Text color="muted">{t('roster.preview.studentCount', { count: comparison.studentCount })}</Text>
          </View>
        </View>
        <StatRow
          stats={[
            { label: t('roster.stats.newStudents'), value: summary.createdStudentCount, color: 'success' },
            { label: t('roster.stats.updated'), value: summary.updatedStudentCount },
            { label: t('roster.stats.newRelatives'), value: summary.createdRelativeCount },
          ]}
        />
        {hasNewRelatives && <Text color="secondary">{t('roster.result.message')}</Text>}
      </Card>
      <UnlistedStudents importId={importId} comparison={comparison} hasSkippedRows={hasSkippedRows} />
      <IssueList
        title={t('roster.result.notices')}
        tone="warning"
        issues={notices}
        getMessage={({ cause }) => t(`roster.notices.${cause}`)}
      />
      <IssueList
        title={t('roster.preview.errors')}
        tone="danger"
        issues={plan.errors}
        getMessage={(error) => t(`roster.rowErrors.${error.cause}`, { replace: error })}
      />
    </Screen>
  );
}

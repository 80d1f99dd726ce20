import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '@/components/ui/button';
import { LoadableView } from '@/components/ui/loadable-view';
import { RefusalNotice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { type RosterDraft, useRosterDraft } from '@/hooks/roster/use-roster-draft';
import type { RosterFile } from '@/hooks/roster/use-roster-file';
import { CollectorsRow } from './collectors-row';
import { MappingRows } from './mapping-rows';
import { PlanIssues } from './plan-issues';
import { PlanSummary } from './plan-summary';

interface RosterPreviewProps {
  file: RosterFile;
  onChangeFile(): void;
  onImport(draft: RosterDraft): void;
}

export function RosterPreview({ file: { name, table }, onChangeFile, onImport }: RosterPreviewProps): ReactNode {
  const { t } = useTranslation();
  const directoryStatus = useDirectoryStatus();
  const { settings, setSettings, draft, refusal, isStale } = useRosterDraft(table);
  const studentCount = draft?.comparison.studentCount ?? 0;

  const footer = draft && (
    <Button
      label={t('roster.preview.submit', { count: studentCount })}
      isDisabled={studentCount === 0 || isStale || directoryStatus.status !== 'ready'}
      onPress={() => onImport(draft)}
    />
  );
  return (
    <Screen title={t('roster.title')} footer={footer}>
      <Row
        icon="grid-outline"
        title={name}
        subtitle={t('roster.rowCount', { count: table.rows.length })}
        actions={
          <TextButton label={t('common.change')} accessibilityLabel={t('roster.changeFile')} onPress={onChangeFile} />
        }
      />
      <RefusalNotice refusal={refusal} />
      <LoadableView loadable={directoryStatus} skeletonRowCount={2}>
        {() => draft && <PlanSummary draft={draft} />}
      </LoadableView>
      <SectionLabel>{t('roster.columns.title')}</SectionLabel>
      {draft && draft.plan.categories.length > 0 && (
        <CollectorsRow
          categories={draft.plan.categories}
          overrides={settings.categoryOverrides}
          onChange={(categoryOverrides) => setSettings({ ...settings, categoryOverrides })}
        />
      )}
      <MappingRows
        table={table}
        mapping={settings.mapping}
        onChange={(mapping) => setSettings({ ...settings, mapping })}
      />
      {draft && <PlanIssues plan={draft.plan} />}
    </Screen>
  );
}

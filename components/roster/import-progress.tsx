import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { RefusalNotice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { useScreenAwake } from '@/hooks/ui/use-screen-awake';
import type { RosterImport } from '@/stores/roster/roster-import';
import { ImportResult } from './import-result';

/** Starts `rosterImport`, and shows its progress and then its result. */
export function ImportProgress({ rosterImport }: { rosterImport: RosterImport }): ReactNode {
  const { t } = useTranslation();
  const { status, importedStudentCount, summary, refusal } = useStore(rosterImport);
  const { studentCount } = rosterImport.comparison;
  useScreenAwake();
  useEffect(() => void rosterImport.sendRemainingBatches(), [rosterImport]);

  if (status === 'completed') return <ImportResult rosterImport={rosterImport} summary={summary} />;

  const footer = refusal && (
    <>
      <RefusalNotice refusal={refusal} />
      <Button icon="play" label={t('roster.progress.resume')} onPress={rosterImport.sendRemainingBatches} />
    </>
  );
  const progress = (
    <View style={[layout.stack, styles.progress]}>
      <ProgressBar label={t('roster.progress.running')} fraction={importedStudentCount / studentCount} />
      <Text variant="title" isCentered aria-live="polite">
        {t('roster.progress.count', { imported: importedStudentCount, total: studentCount })}
      </Text>
    </View>
  );
  return (
    <Screen title={t('roster.title')} footer={footer} hasConnectionBanner={false}>
      <EmptyState
        icon={refusal ? 'pause-circle-outline' : 'cloud-upload-outline'}
        title={t(refusal ? 'roster.progress.stopped' : 'roster.progress.running')}
        message={t(refusal ? 'roster.progress.stoppedHint' : 'roster.progress.runningHint')}
        action={progress}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'stretch' } });

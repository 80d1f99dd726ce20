import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ManualCodeField } from '@/components/gate/manual-code-field';
import { EntryReadyCard, EntryResultCard } from '@/components/gate/morning-entry/entry-result-card';
import { ContinuousTagReader } from '@/components/gate/nfc/continuous-tag-reader';
import { QrScanner } from '@/components/gate/qr-scanner';
import { ScannerLayout } from '@/components/gate/scanner-layout';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { countStudentStates } from '@/domain/gate/student-counts';
import { useDirectoryStatus, useGateCollection } from '@/hooks/gate/use-gate-records';
import { useMorningEntry } from '@/hooks/gate/use-morning-entry';

export default function MorningEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const { latestResult, presentProof } = useMorningEntry();
  const { status: directoryStatus } = useDirectoryStatus();
  const isDirectoryLoading = directoryStatus === 'loading';
  const { onCampus } = countStudentStates(useGateCollection('dailyStudentStatuses').values());

  return (
    <ScannerLayout
      scanner={
        <QrScanner
          title={t('gate.morningEntry.title')}
          hint={t(isDirectoryLoading ? 'gate.hints.loading' : 'gate.morningEntry.hint')}
          isPaused={isDirectoryLoading}
          onCode={(qrToken) => presentProof({ method: 'qr', qrToken })}
        />
      }
    >
      {latestResult ? <EntryResultCard result={latestResult} /> : <EntryReadyCard />}
      <View style={layout.row}>
        <Text variant="title" maxFontSizeMultiplier={1.3} style={layout.fill}>
          {directoryStatus === 'ready' && t('gate.morningEntry.onCampusCount', { count: onCampus })}
        </Text>
        {!isDirectoryLoading && <ContinuousTagReader onTag={(tagId) => presentProof({ method: 'nfc', tagId })} />}
      </View>
      <ManualCodeField onCode={(code) => presentProof({ method: 'manual', code })} />
    </ScannerLayout>
  );
}

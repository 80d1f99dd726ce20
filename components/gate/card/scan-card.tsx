import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TakePhotoButton } from '@/components/account/take-photo-button';
import { ExitValidationPanel } from '@/components/exit-validations/exit-validation-panel';
import { RestrictionAlert } from '@/components/gate/restriction-alert';
import { SPACING } from '@/constants/theme';
import { createRefusal } from '@/domain/commands/result';
import type { Scan } from '@/domain/gate/scan-card';
import { getSubjectProfile } from '@/domain/gate/subject';
import { useGateAction } from '@/hooks/gate/use-gate-action';
import { useScanCard } from '@/hooks/gate/use-scan-card';
import { CardActions } from './card-actions';
import { CardStudents } from './card-students';
import { IslandSelector } from './island-selector';
import { PersonIdentity } from './person-identity';
import { RecentReleaseNotice } from './recent-release-notice';
import { RefusalPanel } from './refusal-panel';
import { useCardDescription } from './use-card-description';
import { VerdictPanel } from './verdict-panel';

/** Who was scanned, whom they may collect, and the gate's actions. */
export function ScanCard({ scan, onClose }: { scan: Scan; onClose(): void }): ReactNode {
  const card = useScanCard(scan);
  const control = useGateAction();
  const { verdict, details } = useCardDescription(card);
  const { subject } = card.scan;
  const { name, photoUrl } = getSubjectProfile(subject);
  const restrictedPeople = card.students.flatMap(({ peopleToAcknowledge }) => peopleToAcknowledge);
  if (card.refusalReason) return <RefusalPanel refusal={createRefusal(card.refusalReason)} onClose={onClose} />;

  return (
    <VerdictPanel
      verdict={verdict}
      footer={<CardActions card={card} control={control} onAccepted={onClose} />}
      onClose={onClose}
    >
      <PersonIdentity name={name} photoUrl={photoUrl} details={details} isCompact={restrictedPeople.length > 0} />
      {photoUrl === null && subject.type === 'user' && <TakePhotoButton subjectType="user" subject={subject.user} />}
      {photoUrl === null && subject.type === 'student' && (
        <TakePhotoButton subjectType="student" subject={subject.student} />
      )}
      {control.state.status === 'idle' && (
        <RecentReleaseNotice students={card.students} scannedAt={scan.identification.scannedAt} />
      )}
      <RestrictionAlert
        people={restrictedPeople}
        acknowledgedIds={card.acknowledgedIds}
        onChange={card.setAcknowledgedIds}
      />
      {subject.type === 'student' ? <ExitValidationPanel student={subject.student} /> : <CardStudents card={card} />}
      {card.island && (
        <View style={styles.island}>
          <IslandSelector island={card.island} onChange={card.setIslandId} />
        </View>
      )}
    </VerdictPanel>
  );
}

const styles = StyleSheet.create({ island: { marginTop: 'auto', marginBottom: -SPACING.gap } });

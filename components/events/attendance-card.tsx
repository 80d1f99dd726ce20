import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PersonIdentity } from '@/components/gate/card/person-identity';
import { RefusalPanel } from '@/components/gate/card/refusal-panel';
import { type Verdict, VerdictPanel } from '@/components/gate/card/verdict-panel';
import { Button } from '@/components/ui/button';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import { useGateStore } from '@/contexts/stores-context';
import { createRefusal } from '@/domain/commands/result';
import { isInvited } from '@/domain/events/event-access';
import { getEventAttendanceId } from '@/domain/events/event-attendance';
import { checkScan, type Scan } from '@/domain/gate/scan-card';
import { getSubjectProfile } from '@/domain/gate/subject';
import { useCommand } from '@/hooks/data/use-command';
import { useIsOnline } from '@/hooks/data/use-is-online';
import type { AttendedEvent } from '@/hooks/events/use-event-attendance';
import { useSubjectDetails } from '@/hooks/gate/use-subject-details';
import { useFormatters } from '@/hooks/time/use-formatters';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { showToast } from '@/stores/toast-store';

/** The verdict comes from the gate directory, so it needs no connection. Registering the attendance does. */
export function AttendanceCard({
  event,
  attendances,
  scan,
  onClose,
}: AttendedEvent & { scan: Scan; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const records = useStore(useGateStore(), (state) => state.records);
  const isOnline = useIsOnline();
  const getSubjectDetails = useSubjectDetails();
  const { runCommand, isPending, refusal } = useCommand('registerEventAttendance');
  const { id, name, photoUrl } = getSubjectProfile(scan.subject);
  const attendanceId = getEventAttendanceId(event.id, id);
  // The listener can report this card's own registration before the command returns.
  const earlierAttendance = isPending ? undefined : attendances.find((attendance) => attendance.id === attendanceId);
  // A late answer must not close the next person's card.
  const closeCard = useMountedCallback(onClose);

  const accessReason = checkScan(records, scan);
  if (accessReason)
    return (
      <RefusalPanel refusal={createRefusal(accessReason)} instruction={t('events.scan.doNotAdmit')} onClose={onClose} />
    );

  function getVerdict(): Verdict {
    if (!isInvited(event, scan.subject, [...records.students.values()])) {
      return { tone: 'danger', title: t('events.scan.notInvited'), subtitle: t('events.scan.doNotAdmit') };
    }
    if (earlierAttendance) {
      const subtitle = t('events.scan.registeredAt', { time: formatTime(earlierAttendance.at) });
      return { tone: 'warning', title: t('schoolLife.alreadyRegistered'), subtitle };
    }
    return { tone: 'success', title: t('events.scan.allowed'), subtitle: t('gate.card.checkPhoto') };
  }

  async function registerAttendance(): Promise<void> {
    if (!(await runCommand({ eventId: event.id, identification: scan.identification })).isAccepted) return;
    showToast(t('events.scan.done', { name }));
    closeCard();
  }

  const verdict = getVerdict();
  const isAllowed = verdict.tone === 'success';
  const footer =
    isAllowed && isOnline ? (
      <>
        <RefusalNotice refusal={refusal} />
        <Button icon="checkmark" label={t('events.scan.register')} isLoading={isPending} onPress={registerAttendance} />
      </>
    ) : (
      <Button icon="scan-outline" label={t('events.scan.next')} onPress={onClose} />
    );

  return (
    <VerdictPanel verdict={verdict} footer={footer} onClose={onClose}>
      <PersonIdentity name={name} photoUrl={photoUrl} details={getSubjectDetails(scan.subject)} />
      {verdict.tone === 'danger' && <Notice tone="danger" message={t('reasons.eventNotInvited')} />}
      {isAllowed && !isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('events.scan.offline')} />
      )}
    </VerdictPanel>
  );
}

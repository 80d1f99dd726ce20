import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonIdentity } from '@/components/gate/card/person-identity';
import { RefusalPanel } from '@/components/gate/card/refusal-panel';
import { useStudentDetails } from '@/components/gate/card/use-student-details';
import { type Verdict, VerdictPanel } from '@/components/gate/card/verdict-panel';
import { GateActionNotice } from '@/components/gate/gate-action-notice';
import { RestrictionAlert } from '@/components/gate/restriction-alert';
import { Button } from '@/components/ui/button';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import type { Identification } from '@/domain/gate/operation';
import type { Scan } from '@/domain/gate/scan-card';
import type { Student } from '@/domain/school/student';
import type { Route } from '@/domain/transport/route';
import { useGateAction } from '@/hooks/gate/use-gate-action';
import { useBoardingCheck } from '@/hooks/transport/use-boarding-check';
import { formatStop } from '@/utils/transport/format-stop';

interface CardProps {
  route: Route;
  onClose(): void;
}

function useBoardingVerdict(refusal: Refusal | null): Verdict {
  const { t } = useTranslation();
  if (!refusal)
    return { tone: 'success', title: t('transport.boarding.mayBoard'), subtitle: t('gate.card.checkPhoto') };

  const subtitle = t('transport.boarding.doNotBoard');
  if (refusal.reason === 'wrongRoute') return { tone: 'danger', title: t('transport.boarding.wrongRoute'), subtitle };
  if (refusal.reason === 'tokenExpired') return { tone: 'danger', title: t('transport.rider.expired'), subtitle };
  return { tone: 'danger', title: t('transport.boarding.mayNotBoard'), subtitle };
}

function StudentBoardingCard({
  route,
  student,
  identification,
  onClose,
}: CardProps & { student: Student; identification: Identification }): ReactNode {
  const { t } = useTranslation();
  const getStudentDetails = useStudentDetails();
  const { state, pendingType, submitAction } = useGateAction();
  const [acknowledgedIds, setAcknowledgedIds] = useState<string[]>([]);
  const check = useBoardingCheck(route, student, identification.scannedAt);
  // The directory can report this card's own boarding before the action returns.
  const isPending = pendingType !== null;
  const refusal = isPending ? null : check.refusal;
  const isOnBoard = !isPending && check.isOnBoard;
  const verdict = useBoardingVerdict(refusal);
  const onBoardVerdict: Verdict = {
    tone: 'warning',
    title: t('schoolLife.alreadyRegistered'),
    subtitle: t('transport.boarding.alreadyOnBoard'),
  };

  async function boardStudent(): Promise<void> {
    const action = { type: 'board', identification, routeId: route.id, acknowledgedIds } as const;
    if (await submitAction(action, t('transport.boarding.done', { name: student.name }))) onClose();
  }

  const footer = refusal ? (
    <Button label={t('common.continue')} onPress={onClose} />
  ) : (
    <>
      <GateActionNotice state={state} />
      <Button icon="bus-outline" label={t('transport.boarding.confirm')} isLoading={isPending} onPress={boardStudent} />
    </>
  );

  return (
    <VerdictPanel verdict={isOnBoard ? onBoardVerdict : verdict} footer={footer} onClose={onClose}>
      <PersonIdentity
        name={student.name}
        photoUrl={student.photoUrl}
        details={getStudentDetails({ student, status: check.status })}
        isCompact={check.peopleToAcknowledge.length > 0}
      />
      {refusal?.reason === 'tokenExpired' ? (
        <Notice tone="danger" message={t('transport.pass.expired')} />
      ) : (
        !isOnBoard && <RefusalNotice refusal={refusal} />
      )}
      {!refusal && check.status.state === 'queued' && (
        <Notice tone="warning" message={t('transport.boarding.queued')} />
      )}
      {!refusal && (
        <RestrictionAlert
          people={check.peopleToAcknowledge}
          acknowledgedIds={acknowledgedIds}
          onChange={setAcknowledgedIds}
        />
      )}
      <Row
        icon="bus-outline"
        title={
          check.assignedRoute
            ? t('transport.boarding.assignedRoute', { name: check.assignedRoute.name })
            : t('transport.boarding.noPass')
        }
        subtitle={formatStop(check.assignedStop)}
      />
    </VerdictPanel>
  );
}

/** Whether the scanned student may board `route`, and the action that releases them to it. */
export function BoardingCard({ scan: { subject, identification }, ...props }: CardProps & { scan: Scan }): ReactNode {
  if (subject.type !== 'student')
    return <RefusalPanel refusal={createRefusal('studentCardRequired')} onClose={props.onClose} />;
  return <StudentBoardingCard {...props} student={subject.student} identification={identification} />;
}

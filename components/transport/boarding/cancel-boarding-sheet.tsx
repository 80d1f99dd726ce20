import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/ui/reason-sheet';
import type { Rider } from '@/domain/transport/riders';
import { useGateAction } from '@/hooks/gate/use-gate-action';

export function CancelBoardingSheet({
  rider: { student, status },
  onClose,
}: {
  rider: Rider;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { state, pendingType, submitAction } = useGateAction();
  const boarding = status.transitions.at(-1);
  const { name } = student;

  async function cancelBoarding(reason: string): Promise<void> {
    if (!boarding) return;
    const action = {
      type: 'cancelEvent',
      studentId: student.id,
      accessEventId: boarding.accessEventId,
      reason,
    } as const;
    if (await submitAction(action, t('transport.boarding.cancel.done', { name }))) onClose();
  }

  return (
    <ReasonSheet
      title={t('transport.boarding.cancel.title')}
      message={t('transport.boarding.cancel.message', { name })}
      suggestions={[t('transport.boarding.cancel.mistake'), t('transport.boarding.cancel.leftBus')]}
      confirmLabel={t('transport.boarding.cancel.confirm')}
      isPending={pendingType !== null}
      refusal={state.status === 'refused' ? state.refusal : null}
      onConfirm={cancelBoarding}
      onClose={onClose}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import { useGateAction } from '@/hooks/gate/use-gate-action';

const SUGGESTION_KEYS = ['mistake', 'adultLeft', 'studentStays'] as const;

export function CancelEntrySheet({ entry, onClose }: { entry: CarouselEntry; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { state, pendingType, submitAction } = useGateAction();
  const name = entry.studentName;

  async function cancelEntry(reason: string): Promise<void> {
    const action = { type: 'cancelQueued', entryId: entry.id, studentId: entry.studentId, reason } as const;
    if (await submitAction(action, t('carousel.cancel.done', { name }))) onClose();
  }

  return (
    <ReasonSheet
      title={t('carousel.cancel.title')}
      message={t('carousel.cancel.message', { name })}
      suggestions={SUGGESTION_KEYS.map((key) => t(`carousel.cancel.suggestions.${key}`))}
      confirmLabel={t('carousel.cancel.confirm')}
      isPending={pendingType !== null}
      refusal={state.status === 'refused' ? state.refusal : null}
      onConfirm={cancelEntry}
      onClose={onClose}
    />
  );
}

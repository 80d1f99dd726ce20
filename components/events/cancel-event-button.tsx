import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import type { SchoolEvent } from '@/domain/events/event';
import { useCommand } from '@/hooks/data/use-command';
import { showToast } from '@/stores/toast-store';

export function CancelEventButton({ event }: { event: SchoolEvent }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { runCommand, isPending, refusal } = useCommand('cancelSchoolEvent');

  async function cancelEvent(reason: string): Promise<void> {
    if (!(await runCommand({ eventId: event.id, reason })).isAccepted) return;
    showToast(t('events.cancel.done'));
    setIsOpen(false);
  }

  return (
    <>
      <Button variant="danger" label={t('events.cancel.open')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          title={t('events.cancel.title')}
          message={t('events.cancel.message', { title: event.title })}
          suggestions={[t('events.cancel.weather'), t('events.cancel.postponed')]}
          confirmLabel={t('events.cancel.confirm')}
          isPending={isPending}
          refusal={refusal}
          onConfirm={cancelEvent}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

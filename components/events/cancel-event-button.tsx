import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import type { SchoolEvent } from '@/domain/events/event';
import { useSaveCommand } from '@/hooks/school/use-save-command';

export function CancelEventButton({ event }: { event: SchoolEvent }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { runCommand, isPending, refusal } = useSaveCommand(
    'cancelSchoolEvent',
    () => setIsOpen(false),
    t('events.cancel.done'),
  );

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
          onConfirm={(reason) => runCommand({ eventId: event.id, reason })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

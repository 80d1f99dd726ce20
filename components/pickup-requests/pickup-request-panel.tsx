import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useAccount } from '@/contexts/account-context';
import { isAwaitingPickup } from '@/domain/pickup-requests/pickup-request';
import type { StudentToday } from '@/hooks/family/use-students-today';
import { useOpenRequests } from '@/hooks/pickup-requests/use-open-requests';
import { RequestPickupSheet } from './request-pickup-sheet';
import { RequestStatus } from './request-status';

/** The family's requests in progress, and the button that sends one. */
export function PickupRequestPanel({ studentsToday }: { studentsToday: readonly StudentToday[] }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [isRequesting, setIsRequesting] = useState(false);
  // Once another relative's students are queued, their rows already say who collects them.
  const shownRequests = useOpenRequests(studentsToday).filter(
    ({ request, stage }) => request.userId === user.id || stage === 'waiting',
  );
  const isWaiting = shownRequests.some(({ request, stage }) => request.userId === user.id && stage === 'waiting');
  const students = studentsToday.map(({ student }) => student);
  const candidates = studentsToday.filter(({ status }) => isAwaitingPickup(status));

  return (
    <>
      {shownRequests.map((progress) => (
        <RequestStatus key={progress.request.id} progress={progress} students={students} />
      ))}
      {candidates.length > 0 && !isWaiting && (
        <Button icon="car" label={t('pickupRequests.request')} onPress={() => setIsRequesting(true)} />
      )}
      {isRequesting && <RequestPickupSheet candidates={candidates} onClose={() => setIsRequesting(false)} />}
    </>
  );
}

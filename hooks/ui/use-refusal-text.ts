import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountContext } from '@/contexts/account-context';
import type { Refusal } from '@/domain/commands/result';
import { getTimeOfDay } from '@/domain/time/school-time';

/** Returns the one function that maps a refusal to user text. `details.at` is available to the text as `time`. */
export function useRefusalText(): (refusal: Pick<Refusal, 'reason' | 'details'>) => string {
  const { t } = useTranslation();
  const timeZone = useContext(AccountContext)?.school.timeZone;

  return ({ reason, details }) => {
    const time = timeZone && typeof details.at === 'number' ? getTimeOfDay(details.at, timeZone) : '';
    const replace = { ...details, time };
    // A refused second release says who collected the student.
    if (details.receiverType === 'alone') return t('gate.alreadyLeftAlone', { replace });
    // receiverName is empty for an erased receiver, and in a refusal that is replayed from the activity log.
    if (details.receiverName === '') return t('common.alreadyLeft', { replace });
    return t(`reasons.${details.receiverType ? 'alreadyReleased' : reason}`, { replace });
  };
}

import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account-context';
import { exitSchedulesCollection } from '@/domain/school/exit-schedule';
import { getFirstName } from '@/domain/text/names';
import { useDocument } from '@/hooks/data/use-document';
import { useTransitionText } from '@/hooks/gate/use-transition-text';
import { joinDetails } from '@/utils/format';
import { getLoadedData } from '@/utils/loadable';
import type { StudentToday } from './use-students-today';

/** "In 07:48 · leaves 14:30" or "On the way to Daniel". */
export function useTodayText({ student, status, queuedEntry }: StudentToday): string {
  const { t } = useTranslation();
  const { user } = useAccount();
  const getTransitionText = useTransitionText();
  const exitSchedule = getLoadedData(useDocument(exitSchedulesCollection, student.exitScheduleId));
  if (queuedEntry?.receiverRef.userId === user.id) return t('home.onTheWayToYou');
  if (queuedEntry) return t('home.onTheWay', { name: getFirstName(queuedEntry.receiverRef.name) });

  const transition = status.transitions.at(-1);
  return joinDetails(
    transition ? getTransitionText(transition) : t('gate.noEntryToday'),
    status.state !== 'released' && exitSchedule && t('gate.leavesAt', { time: exitSchedule.time }),
  );
}

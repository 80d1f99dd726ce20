import { useTranslation } from 'react-i18next';
import { roleSchema } from '@/domain/account/user';
import type { ActivityLog } from '@/domain/commands/activity-log';
import type { ActivityAction } from '@/domain/logs/activity-action';
import { useRefusalText } from '@/hooks/ui/use-refusal-text';
import { activityNames } from '@/locales/en/activity-names';
import { formatList } from '@/utils/format';
import type { People } from './use-access-event-text';

const MAX_LISTED_STUDENT_COUNT = 4;

function isActivityAction(action: string): action is ActivityAction {
  return Object.hasOwn(activityNames, action);
}

export const ACTIVITY_ACTIONS = Object.keys(activityNames).filter(isActivityAction);

export interface ActivityText {
  sentence: string;
  actorName: string;
  actionName: string;
  /** Empty for an accepted action. */
  refusalText: string;
}

export function useActivityText({ users, students }: People): (row: ActivityLog) => ActivityText {
  const { t } = useTranslation();
  const getRefusalText = useRefusalText();
  const getUserName = (userId: string): string => users.get(userId)?.name || t('logs.removedPerson');

  function formatStudents(studentIds: readonly string[]): string {
    const names = studentIds.slice(0, MAX_LISTED_STUDENT_COUNT).flatMap((id) => students.get(id)?.name ?? []);
    const count = studentIds.length - names.length;
    return formatList(count > 0 ? [...names, t('logs.moreStudents', { count })] : names, t);
  }

  return ({ action, userId, target, result }) => {
    const actorName = getUserName(userId);
    const refusalText = result.isAccepted ? '' : getRefusalText(result);
    // A newer server can log an action that this version of the app does not have.
    if (!isActivityAction(action))
      return { actorName, refusalText, actionName: action, sentence: t('logs.unknownAction', { actor: actorName }) };

    const actionName = t(`activityNames.${action}`);
    const studentNames = formatStudents(target.studentIds ?? []);
    const person = target.userId ? getUserName(target.userId) : target.label;
    const role = action === 'changePersonRole' && roleSchema.safeParse(target.label).data;
    const replace = {
      actor: actorName,
      action: actionName,
      students: studentNames,
      person,
      subjects: studentNames || person || t('logs.aVisitor'),
      label: role ? t(`common.roles.${role}`) : target.label,
    };
    return {
      actorName,
      actionName,
      refusalText,
      sentence: result.isAccepted
        ? t(`activitySentences.${action}`, { replace })
        : t('logs.refusedAction', { replace }),
    };
  };
}

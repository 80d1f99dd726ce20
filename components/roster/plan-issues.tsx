import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RosterPlan } from '@/domain/roster/plan-roster';
import type { RowError } from '@/domain/roster/roster-entry';
import { IssueList } from './issue-list';

export function PlanIssues({ plan }: { plan: RosterPlan }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = (error: RowError): string => t(`roster.rowErrors.${error.cause}`, { replace: error });
  return (
    <>
      <IssueList title={t('roster.preview.errors')} tone="danger" issues={plan.errors} getMessage={getErrorMessage} />
      <IssueList
        title={t('roster.preview.warnings')}
        tone="warning"
        issues={plan.warnings}
        getMessage={getErrorMessage}
      />
      <IssueList
        title={t('roster.preview.omissions')}
        tone="muted"
        issues={plan.omittedContacts}
        getMessage={({ cause }) => t(`roster.omissions.${cause}`)}
      />
    </>
  );
}

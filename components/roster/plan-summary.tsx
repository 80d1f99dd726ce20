import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { StatRow } from '@/components/ui/stat-row';
import type { RosterDraft } from '@/hooks/roster/use-roster-draft';
import { joinDetails } from '@/utils/format';
import { PlannedFamilyList } from './planned-family-list';

export function PlanSummary({ draft: { plan, comparison } }: { draft: RosterDraft }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const families = plan.families.filter(({ relatives }) => relatives.length > 0);
  const relativeCount = families.flatMap(({ relatives }) => relatives).length;
  const warnings = [
    ['withoutFamily', comparison.studentCount - families.flatMap(({ students }) => students).length],
    ['returning', comparison.returningStudentCount],
    // Only the relatives of a known student can have an account.
    [
      'denied',
      comparison.newStudentCount < comparison.studentCount
        ? plan.omittedContacts.filter(({ cause }) => cause === 'denied').length
        : 0,
    ],
  ] as const;

  return (
    <>
      <Card>
        <StatRow
          stats={[
            { label: t('roster.stats.newStudents'), value: comparison.newStudentCount, color: 'success' },
            { label: t('roster.stats.families'), value: families.length },
            {
              label: t('roster.stats.toFix'),
              value: plan.errors.length,
              color: plan.errors.length > 0 ? 'danger' : 'text',
            },
          ]}
        />
        <Row
          title={t('roster.preview.families')}
          subtitle={joinDetails(
            t('roster.preview.studentCount', { count: comparison.studentCount }),
            t('roster.preview.relativeCount', { count: relativeCount }),
          )}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {warnings.map(
        ([name, count]) =>
          count > 0 && <Notice key={name} tone="warning" message={t(`roster.preview.${name}`, { count })} />,
      )}
      {isSheetOpen && (
        <Sheet title={t('roster.preview.families')} isScrollable={false} onClose={() => setIsSheetOpen(false)}>
          <PlannedFamilyList families={plan.families} />
        </Sheet>
      )}
    </>
  );
}

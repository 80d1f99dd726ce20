import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { joinDetails } from '@/utils/format';

const INLINE_ISSUE_COUNT = 3;
const ICON_BY_TONE = { danger: 'alert-circle', warning: 'warning', muted: 'remove-circle' } as const;

interface IssueListProps<Issue> {
  title: string;
  tone: keyof typeof ICON_BY_TONE;
  issues: readonly Issue[];
  getMessage(issue: Issue): string;
}

/** The first issues of one kind, and a sheet with all of them. Renders nothing for no issues. */
export function IssueList<Issue extends { rowNumber: number; name?: string }>({
  title,
  tone,
  issues,
  getMessage,
}: IssueListProps<Issue>): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (issues.length === 0) return null;

  const entries = [...issues.entries()];
  const renderIssue = ([index, issue]: [number, Issue]): ReactNode => (
    <Row
      key={index}
      leading={<Icon name={ICON_BY_TONE[tone]} size={26} color={tone} />}
      title={joinDetails(t('roster.row', { rowNumber: issue.rowNumber }), issue.name)}
      subtitle={getMessage(issue)}
    />
  );
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {entries.slice(0, INLINE_ISSUE_COUNT).map(renderIssue)}
      {issues.length > INLINE_ISSUE_COUNT && (
        <TextButton label={t('roster.showAll', { count: issues.length })} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <Sheet title={title} isScrollable={false} onClose={() => setIsSheetOpen(false)}>
          <List items={entries} getKey={([index]) => String(index)} renderItem={renderIssue} emptyState={null} />
        </Sheet>
      )}
    </>
  );
}

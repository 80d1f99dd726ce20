import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentRow, type StudentRowTarget } from '@/components/student-log/student-row';
import { StudentSheets, type StudentSheetTarget } from '@/components/student-log/student-sheets';
import { List } from '@/components/ui/list';
import { SectionLabel } from '@/components/ui/section-label';
import type { AdultOnCampus, CampusCategory, PersonOnCampus } from '@/domain/visits/on-campus';
import { useFormatters } from '@/hooks/time/use-formatters';
import { AdultExitSheet } from './adult-exit-sheet';
import { AdultOnCampusRow } from './adult-on-campus-row';

/** A category is the header of its section. */
type ListItem = CampusCategory | PersonOnCampus;

const StudentOnCampusRow = memo(function StudentOnCampusRow({
  enteredAt,
  ...target
}: StudentRowTarget & { enteredAt: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const detail = enteredAt === null ? t('gate.noEntryToday') : t('gate.enteredAt', { time: formatTime(enteredAt) });
  return <StudentRow {...target} detail={detail} />;
});

interface OnCampusListProps {
  people: readonly PersonOnCampus[];
  /** One section for each, in this order. */
  categories: readonly CampusCategory[];
  emptyState: ReactNode;
}

export function OnCampusList({ people, categories, emptyState }: OnCampusListProps): ReactNode {
  const { t } = useTranslation();
  const [exitingAdult, setExitingAdult] = useState<AdultOnCampus | null>(null);
  const [sheetTarget, setSheetTarget] = useState<StudentSheetTarget | null>(null);
  const items = categories.flatMap((category): ListItem[] => {
    const members = people.filter((person) => person.category === category);
    return members.length > 0 ? [category, ...members] : [];
  });

  function renderItem(item: ListItem): ReactNode {
    if (typeof item === 'string') return <SectionLabel>{t(`visits.onCampus.categories.${item}`)}</SectionLabel>;
    if (item.category !== 'students') return <AdultOnCampusRow adult={item} onExit={setExitingAdult} />;
    return <StudentOnCampusRow student={item.student} enteredAt={item.enteredAt} onOpen={setSheetTarget} />;
  }

  return (
    <>
      <List
        items={items}
        getKey={(item) => (typeof item === 'string' ? item : `${item.category}:${item.id}`)}
        getItemType={(item) => (typeof item === 'string' ? 'header' : item.category)}
        renderItem={renderItem}
        emptyState={emptyState}
      />
      {exitingAdult && <AdultExitSheet adult={exitingAdult} onClose={() => setExitingAdult(null)} />}
      <StudentSheets target={sheetTarget} onChange={setSheetTarget} />
    </>
  );
}

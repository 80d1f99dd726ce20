import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentRow } from '@/components/student-log/student-row';
import { StudentSheets, type StudentSheetTarget } from '@/components/student-log/student-sheets';
import { List } from '@/components/ui/list';
import { SectionLabel } from '@/components/ui/section-label';
import type { AdultOnCampus, CampusCategory, PersonOnCampus } from '@/domain/visits/on-campus';
import { useFormatters } from '@/hooks/time/use-formatters';
import { AdultExitSheet } from './adult-exit-sheet';
import { AdultOnCampusRow } from './adult-on-campus-row';

/** A category is the header of its section. */
type ListItem = CampusCategory | PersonOnCampus;

interface OnCampusListProps {
  people: readonly PersonOnCampus[];
  /** One section for each, in this order. */
  categories: readonly CampusCategory[];
  header?: ReactElement;
  emptyState: ReactNode;
}

export function OnCampusList({ people, categories, header, emptyState }: OnCampusListProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [exitingAdult, setExitingAdult] = useState<AdultOnCampus | null>(null);
  const [sheetTarget, setSheetTarget] = useState<StudentSheetTarget | null>(null);
  const items = categories.flatMap((category): ListItem[] => {
    const members = people.filter((person) => person.category === category);
    return members.length > 0 ? [category, ...members] : [];
  });

  function renderItem(item: ListItem): ReactNode {
    if (typeof item === 'string') return <SectionLabel>{t(`visits.onCampus.categories.${item}`)}</SectionLabel>;
    if (item.category !== 'students') return <AdultOnCampusRow adult={item} onExit={() => setExitingAdult(item)} />;
    const { student, enteredAt } = item;
    const detail = enteredAt === null ? t('gate.noEntryToday') : t('gate.enteredAt', { time: formatTime(enteredAt) });
    return <StudentRow student={student} detail={detail} onOpen={setSheetTarget} />;
  }

  return (
    <>
      <List
        header={header}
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

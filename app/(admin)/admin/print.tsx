import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PrintSelectionScreen } from '@/components/printing/print-selection-screen';
import { CardPrintSheet, LetterPrintSheet, type PrintKind } from '@/components/printing/print-sheets';
import { useGroupOptions } from '@/components/school/use-record-options';
import type { User } from '@/domain/account/user';
import { MAX_CARD_COUNT } from '@/domain/printing/commands';
import { FIXED_LETTER_SCOPES } from '@/domain/printing/recipients';
import { usePersonSummary } from '@/hooks/people/use-person-summary';
import { useLetterRecipients } from '@/hooks/printing/use-letter-recipients';
import { getRecordName } from '@/hooks/school/use-record-search';
import { useFilteredStudents, useStudentSearchText, useStudentSummary } from '@/hooks/school/use-school-records';

interface KindScreenProps {
  onKindChange(kind: PrintKind): void;
}

function LettersScreen({ onKindChange }: KindScreenProps): ReactNode {
  const { t } = useTranslation();
  const [scope, setScope] = useState('everyone');
  const { recipients, registeredCount } = useLetterRecipients(scope);
  const options = [
    ...FIXED_LETTER_SCOPES.map((value) => ({ value, label: t(`printing.letters.scopes.${value}`) })),
    ...useGroupOptions().map(({ value, label }) => ({
      value,
      label: t('printing.letters.groupScope', { name: label }),
    })),
  ];
  return (
    <PrintSelectionScreen<User>
      kind="letters"
      onKindChange={onKindChange}
      filter={{ options, value: scope, onChange: setScope }}
      people={recipients}
      getSearchText={getRecordName}
      getSummary={usePersonSummary()}
      note={registeredCount > 0 ? t('printing.letters.skipped', { count: registeredCount }) : undefined}
      renderSheet={(users, closeSheet) => <LetterPrintSheet users={users} onClose={closeSheet} />}
    />
  );
}

function CardsScreen({ onKindChange }: KindScreenProps): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('enrolled');
  const options = [{ value: 'enrolled', label: t('school.students.filters.enrolled') }, ...useGroupOptions()];
  return (
    <PrintSelectionScreen
      kind="cards"
      onKindChange={onKindChange}
      filter={{ options, value: filter, onChange: setFilter }}
      people={useFilteredStudents(filter)}
      getSearchText={useStudentSearchText()}
      getSummary={useStudentSummary()}
      maxCount={MAX_CARD_COUNT}
      renderSheet={(selection, closeSheet) => <CardPrintSheet students={selection} onClose={closeSheet} />}
    />
  );
}

export default function PrintScreen(): ReactNode {
  const [kind, setKind] = useState<PrintKind>('letters');
  return kind === 'letters' ? <LettersScreen onKindChange={setKind} /> : <CardsScreen onKindChange={setKind} />;
}

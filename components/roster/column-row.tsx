import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/row';
import { OptionSheet } from '@/components/ui/select-field';
import { readText } from '@/domain/roster/cell-values';
import type { ContactField, StudentField } from '@/domain/roster/column-mapping';
import type { RosterTable } from '@/domain/roster/read-table';
import { joinDetails } from '@/utils/format';
import { toggleItem } from '@/utils/selection';

const MULTI_COLUMN_FIELDS: readonly (StudentField | ContactField)[] = ['name', 'group', 'email', 'phone'];
const UNUSED_VALUE = 'unused';
const SAMPLE_ROW_COUNT = 50;
const SAMPLE_LENGTH = 60;

function quoteSample({ rows }: RosterTable, indexes: readonly number[]): string | undefined {
  const sample = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => readText(cells, indexes))
    .find(Boolean);
  return sample && `“${sample.slice(0, SAMPLE_LENGTH)}”`;
}

/** Returns `First_name + Last_name · “Sofía Ruiz”`, or an empty string for no columns. */
export function describeColumns(table: RosterTable, indexes: readonly number[] = []): string {
  return joinDetails(indexes.map((index) => table.headers[index]).join(' + '), quoteSample(table, indexes));
}

interface ColumnRowProps {
  table: RosterTable;
  field: StudentField | ContactField;
  title: string;
  indexes?: readonly number[];
  onChange(indexes: number[]): void;
}

/** Shows the columns of one field, and opens the list of the file's columns. */
export function ColumnRow({ table, field, title, indexes = [], onChange }: ColumnRowProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isMultiple = MULTI_COLUMN_FIELDS.includes(field);

  function selectColumn(value: string): void {
    if (value === UNUSED_VALUE) onChange([]);
    else onChange(isMultiple ? toggleItem(indexes, Number(value)) : [Number(value)]);
  }

  return (
    <>
      <Row
        title={title}
        subtitle={describeColumns(table, indexes) || t('roster.columns.unused')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          isMultiple={isMultiple}
          options={[
            { value: UNUSED_VALUE, label: t('roster.columns.unused') },
            ...table.headers.map((header, index) => ({
              value: String(index),
              label: header || t('roster.columns.unnamed', { number: index + 1 }),
              description: quoteSample(table, [index]),
            })),
          ]}
          selectedValues={indexes.length > 0 ? indexes.map(String) : [UNUSED_VALUE]}
          onSelect={selectColumn}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearch } from '@/hooks/ui/use-search';
import { toggleItem } from '@/utils/selection';
import { Button } from './button';
import { ColorDot } from './chip';
import { CheckboxRow, RadioRow } from './choice-rows';
import { type FieldProps, PickerField } from './field';
import { List } from './list';
import { NoMatches } from './no-matches';
import type { Option } from './segmented-control';
import { Sheet } from './sheet';
import { SearchField } from './text-field';

const MAX_UNSEARCHABLE_OPTION_COUNT = 8;

function getOptionText({ label, description = '' }: Option<string>): string {
  return `${label} ${description}`;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly (Value | null)[];
  isMultiple?: boolean;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Adds a search field to a long list of options. */
export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValues,
  isMultiple,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const ChoiceRow = isMultiple ? CheckboxRow : RadioRow;
  const isShort = options.length <= MAX_UNSEARCHABLE_OPTION_COUNT;

  function selectOption(value: Value): void {
    onSelect(value);
    if (!isMultiple) onClose();
  }

  const renderOption = ({ value, label, description, colorHex }: Option<Value>): ReactNode => (
    <ChoiceRow
      key={value}
      title={label}
      subtitle={description}
      leading={colorHex ? <ColorDot colorHex={colorHex} size={24} /> : undefined}
      isChecked={selectedValues.includes(value)}
      onChange={() => selectOption(value)}
    />
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isScrollable={isShort}
      footer={isMultiple && <Button label={t('common.done')} onPress={onClose} />}
    >
      {isShort ? options.map(renderOption) : <SearchableOptions options={options} renderOption={renderOption} />}
    </Sheet>
  );
}

// The query state is inside the sheet's portal. State outside it reaches the field one render late and moves the cursor.
function SearchableOptions<Value extends string>({
  options,
  renderOption,
}: {
  options: readonly Option<Value>[];
  renderOption(option: Option<Value>): ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useSearch(options, getOptionText, query);
  return (
    <>
      <SearchField label={t('common.search')} value={query} onChange={setQuery} />
      <List items={matches} getKey={({ value }) => value} renderItem={renderOption} emptyState={<NoMatches />} />
    </>
  );
}

interface SelectFieldProps<Value, Selection> extends FieldProps {
  options: readonly Option<Value>[];
  value: Selection | null;
  onChange(value: Selection): void;
  placeholder?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectFieldProps<Value, Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? null;
  return (
    <>
      <PickerField
        {...field}
        icon="chevron-down"
        valueText={valueText}
        placeholder={placeholder ?? t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function MultiSelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectFieldProps<Value, Value[]>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const values = value ?? [];
  const labels = options.filter((option) => values.includes(option.value)).map(({ label }) => label);
  return (
    <>
      <PickerField
        {...field}
        icon="chevron-down"
        valueText={labels.join(', ') || null}
        placeholder={placeholder ?? t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          isMultiple
          title={field.label}
          options={options}
          selectedValues={values}
          onSelect={(selected) => onChange(toggleItem(values, selected))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

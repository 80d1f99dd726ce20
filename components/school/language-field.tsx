import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { type Language, LANGUAGES } from '@/domain/database/fields';

interface LanguageFieldProps extends FieldProps {
  value: Language;
  onChange(language: Language): void;
}

export function LanguageField({ value, onChange, ...field }: LanguageFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = LANGUAGES.map((language) => ({
    value: language,
    label: t(`account.settings.languages.${language}`),
  }));
  return (
    <Field {...field}>
      <SegmentedControl overflow="wrap" label={field.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/ui/field';
import { SegmentedField } from '@/components/ui/segmented-field';
import { type Language, LANGUAGES } from '@/domain/database/fields';

interface LanguageFieldProps extends FieldProps {
  value: Language;
  onChange(language: Language): void;
}

export function LanguageField(props: LanguageFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = LANGUAGES.map((language) => ({
    value: language,
    label: t(`account.settings.languages.${language}`),
  }));
  return <SegmentedField {...props} options={options} />;
}

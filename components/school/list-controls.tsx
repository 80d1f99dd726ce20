import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { SectionLabel } from '@/components/ui/section-label';
import type { Option } from '@/components/ui/segmented-control';
import { OptionSheet } from '@/components/ui/select-field';
import { layout } from '@/constants/layout';
import { SIZE, SPACING } from '@/constants/theme';

export interface ListFilter {
  /** The first option is the unfiltered list. */
  options: readonly Option<string>[];
  value: string;
  onChange(value: string): void;
}

export function getFilterLabel({ options, value }: ListFilter): string | undefined {
  return options.find((option) => option.value === value)?.label;
}

export function FilterButton({ options, value, onChange }: ListFilter): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="options-outline"
        label={t('school.filter')}
        variant={value === options[0]?.value ? 'surface' : 'gold'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('school.filter')}
          options={options}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Names what a list shows. `children` is a `TextButton`. */
export function ListSummary({ label, children }: { label: string; children?: ReactNode }): ReactNode {
  return (
    <View style={[layout.row, styles.summary]}>
      <View style={layout.fill}>
        <SectionLabel>{label}</SectionLabel>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: SIZE.touchTarget, marginVertical: -SPACING.tight } });

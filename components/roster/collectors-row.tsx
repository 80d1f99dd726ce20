import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/choice-rows';
import { Text } from '@/components/ui/text';
import type { ContactCategory } from '@/domain/roster/contact-category';
import type { RosterPlan } from '@/domain/roster/plan-roster';
import { joinDetails } from '@/utils/format';
import { SettingsRow } from './settings-row';

// A column of names that is mapped as the relationship gives a category per contact.
const MAX_LISTED_CATEGORY_COUNT = 60;
const MAX_SUMMARY_LABEL_COUNT = 5;

interface CollectorsRowProps {
  categories: RosterPlan['categories'];
  overrides: ReadonlyMap<string, boolean>;
  onChange(overrides: ReadonlyMap<string, boolean>): void;
}

export function CollectorsRow({ categories, overrides, onChange }: CollectorsRowProps): ReactNode {
  const { t } = useTranslation();
  const getLabel = ({ label }: ContactCategory): string => label || t('roster.collectors.unstated');

  function listLabels(isAllowed: boolean): string {
    const labels = categories.filter((category) => category.isAllowed === isAllowed).map(getLabel);
    return labels.slice(0, MAX_SUMMARY_LABEL_COUNT).join(', ') + (labels.length > MAX_SUMMARY_LABEL_COUNT ? '…' : '');
  }

  const excludedLabels = listLabels(false);
  const summary = joinDetails(
    listLabels(true) || t('roster.collectors.nobody'),
    excludedLabels && t('roster.collectors.excluded', { labels: excludedLabels }),
  );
  return (
    <SettingsRow title={t('roster.collectors.title')} subtitle={summary}>
      <Text color="secondary">{t('roster.collectors.hint')}</Text>
      {categories.slice(0, MAX_LISTED_CATEGORY_COUNT).map((category) => (
        <SwitchRow
          key={category.key}
          title={getLabel(category)}
          subtitle={t('roster.collectors.contactCount', { count: category.contactCount })}
          isChecked={overrides.get(category.key) ?? category.isAllowed}
          onChange={(isAllowed) => onChange(new Map(overrides).set(category.key, isAllowed))}
        />
      ))}
    </SettingsRow>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/time/use-formatters';

/** Renders nothing for a record that was never saved. */
export function SavedAtCaption({ record }: { record: { savedAt: number } | null }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    record && (
      <Text variant="caption" color="muted" isCentered>
        {t('records.savedAt', { date: formatDateTime(record.savedAt) })}
      </Text>
    )
  );
}

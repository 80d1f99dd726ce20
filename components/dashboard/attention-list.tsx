import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName, IconTile } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { Skeleton } from '@/components/ui/skeleton';
import type { GateRecords } from '@/domain/gate/gate-records';
import { type AttentionItem, useAttentionItems } from '@/hooks/dashboard/use-attention-items';

const ICONS: Record<AttentionItem['name'], IconName> = {
  conflicts: 'warning-outline',
  notCollected: 'alarm-outline',
  validations: 'call-outline',
  justifications: 'attach-outline',
  deletionRequests: 'trash-outline',
  withoutFamily: 'people-outline',
};

export function AttentionList({
  records,
  isHiddenWhenEmpty,
}: {
  records: GateRecords;
  isHiddenWhenEmpty: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { items, queries } = useAttentionItems(records);
  if (isHiddenWhenEmpty && items.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('dashboard.needsYou')}</SectionLabel>
      {items.map(({ name, count, detail, href }) => (
        <Row
          key={name}
          leading={<IconTile name={ICONS[name]} tone={name === 'conflicts' ? 'danger' : 'accent'} />}
          title={t(`dashboard.items.${name}`, { count })}
          subtitle={detail}
          onPress={() => router.navigate(href)}
        />
      ))}
      {items.length === 0 && queries.status === 'loading' && <Skeleton rowCount={1} />}
      {items.length === 0 && queries.status === 'ready' && (
        <Row
          leading={<IconTile name="checkmark-done" tone="success" />}
          title={t('dashboard.allClear.title')}
          subtitle={t('dashboard.allClear.message')}
        />
      )}
      {'retry' in queries && (
        <Row
          leading={<IconTile name="cloud-offline-outline" tone="muted" />}
          title={t('dashboard.incomplete')}
          subtitle={t(`common.load.${queries.status}.message`)}
          trailing={<Icon name="refresh" color="muted" />}
          onPress={queries.retry}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/ui/chip';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import { findById } from '@/domain/directory/directory';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';

export function DeliveredEntryRow({ entry }: { entry: CarouselEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const group = findById(useGateCollection('groups'), entry.groupId);
  return (
    <Row
      leading={<Photo name={entry.studentName} url={entry.studentPhotoUrl} />}
      title={entry.studentName}
      subtitle={joinDetails(
        group?.name,
        t('carousel.withReceiver', { name: entry.receiverRef.name }),
        entry.foreign && t('gate.verdicts.notFamily'),
      )}
      trailing={<StatusChip tone="success" label={formatTime(entry.closedAt ?? entry.createdAt)} />}
    />
  );
}

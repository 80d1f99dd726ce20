import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { RadioRow } from '@/components/ui/choice-rows';
import { RefusalNotice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { type CarouselEntry, type FlagReason, flagReasonSchema } from '@/domain/carousel/carousel-entry';
import { useSaveCommand } from '@/hooks/school/use-save-command';

export function FlagEntrySheet({ entry, onClose }: { entry: CarouselEntry; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useSaveCommand('flagCarouselEntry', onClose, t('carousel.flag.done'));
  const [reason, setReason] = useState<FlagReason>(entry.flag?.reason ?? 'unknownPerson');
  const { name, photoUrl } = entry.receiverRef;

  return (
    <Sheet
      title={t('carousel.flag.title')}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          icon="flag"
          label={t('carousel.flag.confirm')}
          isLoading={isPending}
          onPress={() => runCommand({ entryId: entry.id, reason })}
        />
      }
    >
      <Row
        leading={<Photo name={name} url={photoUrl} size={88} />}
        title={name}
        subtitle={t('carousel.flag.collecting', { name: entry.studentName })}
      />
      <Text color="secondary">{t('carousel.flag.message')}</Text>
      {flagReasonSchema.options.map((option) => (
        <RadioRow
          key={option}
          title={t(`carousel.flag.reasons.${option}`)}
          isChecked={option === reason}
          onChange={() => setReason(option)}
        />
      ))}
      <RefusalNotice refusal={refusal} />
    </Sheet>
  );
}

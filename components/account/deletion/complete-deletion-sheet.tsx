import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { RadioRow } from '@/components/ui/choice-rows';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { User } from '@/domain/account/user';
import { useSuccession } from '@/hooks/account/use-succession';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { joinDetails } from '@/utils/format';

export function CompleteDeletionSheet({ user, onClose }: { user: User; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useSaveCommand(
    'completeDeletionRequest',
    onClose,
    t('deletion.complete.done'),
  );
  const { candidates, isSuccessorRequired } = useSuccession(user);
  const [successorId, setSuccessorId] = useState<string | null>(null);

  const footer = (
    <>
      <RefusalNotice refusal={refusal} />
      <Button
        variant="destructive"
        label={t('deletion.complete.action')}
        isDisabled={isSuccessorRequired && successorId === null}
        isLoading={isPending}
        onPress={() => runCommand({ userId: user.id, successorId })}
      />
    </>
  );
  return (
    <Sheet title={t('deletion.complete.title', { name: user.name })} footer={footer} onClose={onClose}>
      <Text color="secondary">{t('deletion.complete.message')}</Text>
      {candidates.length > 0 && <SectionLabel>{t('deletion.complete.successor')}</SectionLabel>}
      {candidates.map(({ id, name, photoUrl, relationship, registeredAt }) => (
        <RadioRow
          key={id}
          leading={<Photo name={name} url={photoUrl} />}
          title={name}
          subtitle={joinDetails(
            t(`common.relationships.${relationship ?? 'other'}`),
            registeredAt === null && t('deletion.complete.notRegistered'),
          )}
          isChecked={id === successorId}
          onChange={() => setSuccessorId(id)}
        />
      ))}
      {isSuccessorRequired && candidates.length === 0 && (
        <Notice tone="warning" message={t('deletion.complete.noCandidates')} />
      )}
    </Sheet>
  );
}

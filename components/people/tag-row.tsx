import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSubjectProps } from '@/components/account/photo-sheet';
import { NfcReadSheet } from '@/components/gate/nfc/nfc-read-sheet';
import { ConfirmCommandSheet } from '@/components/school/confirm-command';
import { TextButton } from '@/components/ui/button';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { formatTagId } from '@/domain/gate/nfc-tag';
import { useCommand } from '@/hooks/data/use-command';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useNfcAvailability } from '@/hooks/gate/use-nfc-availability';
import { showToast } from '@/stores/toast-store';

function TagInUseNotice({ tagId }: { tagId: string }): ReactNode {
  const { t } = useTranslation();
  const subjects = [...useGateCollection('users').values(), ...useGateCollection('students').values()];
  const name = subjects.find(({ nfcTagId }) => nfcTagId === tagId)?.name;
  return <Notice tone="danger" message={name ? t('people.tag.heldBy', { name }) : t('reasons.tagInUse')} />;
}

/** Shows the NFC tag of a user or a student, and assigns or removes it. */
export function TagRow({ subjectType, subject }: PhotoSubjectProps): ReactNode {
  const { t } = useTranslation();
  const hasNfc = useNfcAvailability() !== 'unsupported';
  const { runCommand, isPending, refusal } = useCommand('assignTag');
  const [openSheet, setOpenSheet] = useState<'read' | 'remove' | null>(null);
  const [readTagId, setReadTagId] = useState('');
  const holderRef = { subjectType, subjectId: subject.id };
  const removalText = t('people.tag.remove', { name: subject.name, returnObjects: true });

  async function assignTag(tagId: string): Promise<void> {
    setOpenSheet(null);
    setReadTagId(tagId);
    const result = await runCommand({ ...holderRef, tagId });
    if (result.isAccepted) showToast(t('people.tag.assigned'));
  }

  const assignButton = hasNfc && (
    <TextButton
      label={t('people.tag.assignShort')}
      accessibilityLabel={t('people.tag.assign')}
      isDisabled={isPending}
      onPress={() => setOpenSheet('read')}
    />
  );
  const removeButton = (
    <TextButton
      label={t('people.tag.removeShort')}
      accessibilityLabel={removalText.action}
      onPress={() => setOpenSheet('remove')}
    />
  );

  return (
    <>
      {subject.nfcTagId ? (
        <Row
          icon="radio-outline"
          title={t('people.tag.label')}
          subtitle={t('people.tag.serial', { serial: formatTagId(subject.nfcTagId) })}
          actions={removeButton}
        />
      ) : (
        <Row
          icon="radio-outline"
          title={t('people.tag.label')}
          subtitle={t(hasNfc ? 'people.tag.none' : 'people.tag.needsNfc')}
          actions={assignButton}
        />
      )}
      {refusal?.reason === 'tagInUse' ? <TagInUseNotice tagId={readTagId} /> : <RefusalNotice refusal={refusal} />}
      {openSheet === 'read' && <NfcReadSheet onTag={assignTag} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'remove' && (
        <ConfirmCommandSheet
          command="removeTag"
          input={holderRef}
          text={removalText}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/school/form-sheet';
import { NameField } from '@/components/school/name-field';
import { Button } from '@/components/ui/button';
import { RadioRow } from '@/components/ui/choice-rows';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { User } from '@/domain/account/user';
import type { Family } from '@/domain/family/family';
import { familyNameSchema } from '@/domain/people/forms';
import { useDirectoryMembers } from '@/hooks/people/use-directory-members';
import { usePersonSummary } from '@/hooks/people/use-person-summary';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

interface FamilySheetProps {
  family: Family;
  onClose(): void;
}

export function RenameFamilySheet({ family, onClose }: FamilySheetProps): ReactNode {
  const { t } = useTranslation();
  const { runCommand, refusal } = useSaveCommand('renameFamily', onClose);
  const { control, handleSubmit, formState } = useSchemaForm(familyNameSchema, {
    familyId: family.id,
    familyName: family.name,
  });
  const submitForm = handleSubmit((values) => runCommand(values));
  return (
    <FormSheet
      title={t('people.families.rename')}
      formState={formState}
      refusal={refusal}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <NameField
        control={control}
        name="familyName"
        label={t('people.families.name')}
        hint={t('people.families.nameHint')}
        autoFocus
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}

export function TransferMasterSheet({ family, onClose }: FamilySheetProps): ReactNode {
  const { t } = useTranslation();
  const getSummary = usePersonSummary();
  const candidates = useDirectoryMembers(family).filter(
    ({ role, status }) => role === 'relative' && status === 'active',
  );
  const [successor, setSuccessor] = useState<User | null>(null);
  const { runCommand, isPending, refusal } = useSaveCommand('transferMasterRole', onClose, t('people.transfer.done'));

  const footer = candidates.length > 0 && (
    <>
      <RefusalNotice refusal={refusal} />
      <Button
        label={t('people.transfer.confirm')}
        isDisabled={successor === null}
        isLoading={isPending}
        onPress={() => successor && runCommand({ userId: successor.id })}
      />
    </>
  );

  return (
    <Sheet title={t('people.transfer.title')} footer={footer} onClose={onClose}>
      <Text color="secondary">
        {t(candidates.length > 0 ? 'people.transfer.message' : 'people.transfer.noCandidates')}
      </Text>
      {candidates.map((user) => (
        <RadioRow
          key={user.id}
          leading={<Photo name={user.name} url={user.photoUrl} />}
          title={user.name}
          subtitle={getSummary(user)}
          isChecked={user.id === successor?.id}
          onChange={() => setSuccessor(user)}
        />
      ))}
      {successor?.registeredAt === null && <Notice tone="warning" message={t('people.transfer.notRegistered')} />}
    </Sheet>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-field';
import { InputSheet } from '@/components/ui/input-sheet';
import { RefusalNotice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import type { User } from '@/domain/account/user';
import { phoneFormSchema } from '@/domain/credential/commands';
import { useCommand } from '@/hooks/data/use-command';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { showToast } from '@/stores/toast-store';

function PhoneSheet({ user, onClose }: { user: User; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useCommand('updatePhone');
  const { control, handleSubmit, formState } = useSchemaForm(phoneFormSchema, { phone: user.phone });

  const submitForm = handleSubmit(async ({ phone }) => {
    const result = await runCommand({ userId: user.id, phone });
    if (!result.isAccepted) return;
    showToast(t('credential.phone.saved'));
    onClose();
  });

  return (
    <InputSheet
      title={t('credential.phone.edit')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button label={t('common.save')} isLoading={isPending} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="phone"
        label={t('credential.phone.label')}
        hint={t('credential.phone.hint')}
        autoFocus
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <RefusalNotice refusal={refusal} />
    </InputSheet>
  );
}

/** The only editable part of a credential. */
export function PhoneRow({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row
        icon="call-outline"
        title={user.phone || t('credential.phone.none')}
        subtitle={t('credential.phone.label')}
        actions={
          <TextButton
            label={t('common.edit')}
            accessibilityLabel={t('credential.phone.edit')}
            onPress={() => setIsEditing(true)}
          />
        }
      />
      {isEditing && <PhoneSheet user={user} onClose={() => setIsEditing(false)} />}
    </>
  );
}

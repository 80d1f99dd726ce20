import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnPhoneField } from '@/components/account/account-fields';
import { Button, TextButton } from '@/components/ui/button';
import { InputSheet } from '@/components/ui/input-sheet';
import { RefusalNotice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { useAccount } from '@/contexts/account-context';
import type { User } from '@/domain/account/user';
import { phoneFormSchema } from '@/domain/credential/commands';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

function PhoneSheet({ user, onClose }: { user: User; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useSaveCommand('updatePhone', onClose, t('credential.phone.saved'));
  const isOwnPhone = useAccount().user.id === user.id;
  const { control, handleSubmit, formState } = useSchemaForm(phoneFormSchema, { phone: user.phone });

  const submitForm = handleSubmit(({ phone }) => runCommand({ userId: user.id, phone }));

  return (
    <InputSheet
      title={t('credential.phone.edit')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button label={t('common.save')} isLoading={isPending} onPress={submitForm} />}
    >
      <OwnPhoneField
        control={control}
        name="phone"
        autoFocus
        autoComplete={isOwnPhone ? 'tel' : 'off'}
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

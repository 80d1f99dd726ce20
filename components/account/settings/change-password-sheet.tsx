import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrentPasswordField, NewPasswordField } from '@/components/account/account-fields';
import { AccountSubmitButton } from '@/components/account/account-submit-button';
import { InputSheet } from '@/components/ui/input-sheet';
import { Text } from '@/components/ui/text';
import { changePasswordFormSchema } from '@/domain/account/sign-in-form';
import { usePasswordChange } from '@/hooks/account/use-password-change';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { showToast } from '@/stores/toast-store';

const EMPTY_FORM = { password: '', newPassword: '' };

export function ChangePasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { request, changePassword } = usePasswordChange();
  const { control, handleSubmit, setFocus, formState } = useSchemaForm(changePasswordFormSchema, EMPTY_FORM);

  const submitForm = handleSubmit(async ({ password, newPassword }) => {
    const result = await changePassword(password, newPassword);
    if (!result.isAccepted) return;
    showToast(t('account.settings.password.changed'));
    onClose();
  });

  return (
    <InputSheet
      title={t('account.settings.password.title')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<AccountSubmitButton label={t('common.save')} request={request} onPress={submitForm} />}
    >
      <Text color="secondary">{t('account.settings.password.message')}</Text>
      <CurrentPasswordField
        control={control}
        name="password"
        label={t('account.settings.password.current')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField control={control} name="newPassword" onSubmitEditing={submitForm} />
    </InputSheet>
  );
}

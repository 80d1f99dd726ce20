import type { Control } from 'react-hook-form';
import { useServices } from '@/contexts/services-context';
import { currentPasswordFormSchema } from '@/domain/account/sign-in-form';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { type AccountRequest, useAccountRequest } from './use-account-request';

interface PasswordCheck {
  control: Control<{ password: string }>;
  request: AccountRequest;
  submitForm(): void;
}

/** A form that calls `onVerified` when it receives the signed-in user's password. */
export function usePasswordCheck(onVerified: () => void): PasswordCheck {
  const { auth } = useServices();
  const request = useAccountRequest();
  const { control, handleSubmit } = useSchemaForm(currentPasswordFormSchema, { password: '' });
  const submitForm = handleSubmit(async ({ password }) => {
    if ((await request.sendRequest(() => auth.verifyPassword(password))).isAccepted) onVerified();
  });
  return { control, request, submitForm };
}

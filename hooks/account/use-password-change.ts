import { useServices } from '@/contexts/services-context';
import type { Result } from '@/domain/commands/result';
import { changePassword } from '@/services/auth/change-password';
import { type AccountRequest, useAccountRequest } from './use-account-request';

interface PasswordChange {
  request: AccountRequest;
  changePassword(currentPassword: string, newPassword: string): Promise<Result<null>>;
}

export function usePasswordChange(): PasswordChange {
  const services = useServices();
  const request = useAccountRequest();
  return {
    request,
    changePassword: (currentPassword, newPassword) =>
      request.sendRequest(() => changePassword(services, currentPassword, newPassword)),
  };
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import type { AccountRequest } from '@/hooks/account/use-account-request';

interface AccountSubmitButtonProps {
  label: string;
  request: AccountRequest;
  onPress(): void;
}

/** Shows the progress of `request`, its refusal, and a retry once it is slow. */
export function AccountSubmitButton({
  label,
  request: { isPending, isSlow, refusal },
  onPress,
}: AccountSubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RefusalNotice refusal={refusal} />
      {isSlow && <Notice tone="warning" icon="time-outline" message={t('account.slowRequest')} />}
      <Button label={isSlow ? t('common.tryAgain') : label} isLoading={isPending && !isSlow} onPress={onPress} />
    </>
  );
}

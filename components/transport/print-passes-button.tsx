import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { MINUTE_MS } from '@/domain/time/duration';
import type { Route } from '@/domain/transport/route';
import { useNow } from '@/hooks/time/use-now';
import { showToast } from '@/stores/toast-store';
import { type PassHolder, renderBoardingPasses } from '@/utils/transport/boarding-passes';

interface PrintPassesButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'style'> {
  route: Route;
  riders: readonly PassHolder[];
}

/** Omits expired passes. */
export function PrintPassesButton({ route, riders, ...buttonProps }: PrintPassesButtonProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { printer } = useServices();
  const { school } = useAccount();
  const now = useNow(MINUTE_MS);
  const [isPrinting, setIsPrinting] = useState(false);
  const validHolders = riders.filter(({ boardingPass }) => now < boardingPass.validTo);

  async function printPasses(): Promise<void> {
    setIsPrinting(true);
    await printer
      .printHtml(renderBoardingPasses(validHolders, { route, school, i18n }))
      .catch(() => showToast(t('reasons.printerUnavailable'), 'danger'));
    setIsPrinting(false);
  }

  return (
    <Button
      {...buttonProps}
      icon="print-outline"
      isLoading={isPrinting}
      isDisabled={validHolders.length === 0}
      onPress={printPasses}
    />
  );
}

import type { ReactNode } from 'react';
import { AppGuard } from '@/components/account/launch/app-guard';
import { AccountProvider } from '@/components/root/account-provider';
import { AppProviders } from '@/components/root/app-providers';
import { RootStack } from '@/components/root/root-stack';
import { OverlayHost } from '@/components/ui/overlay';
import { ToastHost } from '@/components/ui/toast-host';

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <AccountProvider>
        <AppGuard>
          <OverlayHost>
            <RootStack />
          </OverlayHost>
          <ToastHost />
        </AppGuard>
      </AccountProvider>
    </AppProviders>
  );
}

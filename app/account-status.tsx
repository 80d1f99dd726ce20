import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandHero } from '@/components/account/brand-hero';
import { PendingAccountCard } from '@/components/account/pending-account-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { useAppStores } from '@/contexts/stores-context';
import { type InactiveStatus, useInactiveStatus } from '@/hooks/account/use-inactive-status';
import { useSession } from '@/hooks/account/use-session';

const ICON_BY_STATUS: Record<Exclude<InactiveStatus, 'pending'>, IconName> = {
  suspended: 'pause-circle-outline',
  expired: 'time-outline',
  deleted: 'person-remove-outline',
};

/** The only screen of a signed-in account that is loading or not active. */
export default function AccountStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useAppStores().session;
  const session = useSession();
  const inactiveStatus = useInactiveStatus();
  const footer = inactiveStatus.status !== 'loading' && (
    <Button variant="secondary" icon="log-out-outline" label={t('account.signOut.action')} onPress={signOut} />
  );

  return (
    <Screen hero={<BrandHero />} footer={footer} hasConnectionBanner={false}>
      <LoadableView loadable={inactiveStatus}>
        {(status) =>
          status === 'pending' ? (
            session.status === 'signedIn' && <PendingAccountCard user={session.user} />
          ) : (
            <EmptyState
              icon={ICON_BY_STATUS[status]}
              title={t(`account.status.${status}.title`)}
              message={t(`account.status.${status}.message`)}
            />
          )
        }
      </LoadableView>
    </Screen>
  );
}

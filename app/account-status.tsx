import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandHero } from '@/components/account/brand-hero';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { useAppStores } from '@/contexts/stores-context';
import { type InactiveStatus, useInactiveStatus } from '@/hooks/account/use-inactive-status';

const ICON_BY_STATUS: Record<InactiveStatus, IconName> = {
  pending: 'hourglass-outline',
  suspended: 'pause-circle-outline',
  expired: 'time-outline',
  deleted: 'person-remove-outline',
};

/** The only screen of a signed-in account that is loading or not active. */
export default function AccountStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppStores();
  const inactiveStatus = useInactiveStatus();
  const footer = inactiveStatus.status !== 'loading' && (
    <Button variant="secondary" icon="log-out-outline" label={t('account.signOut.action')} onPress={session.signOut} />
  );

  return (
    <Screen hero={<BrandHero />} footer={footer} hasConnectionBanner={false}>
      <LoadableView loadable={inactiveStatus}>
        {(status) => (
          <EmptyState
            icon={ICON_BY_STATUS[status]}
            title={t(`account.status.${status}.title`)}
            message={t(`account.status.${status}.message`)}
          />
        )}
      </LoadableView>
    </Screen>
  );
}

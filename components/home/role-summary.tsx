import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminSummary } from '@/components/dashboard/admin-summary';
import { TodayCard } from '@/components/family/today-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/contexts/account-context';
import { useFormatters } from '@/hooks/time/use-formatters';
import { GateSummary } from './gate-summary';
import { ViewerSummary } from './viewer-summary';

function TemporaryAccessSummary(): ReactNode {
  const { t } = useTranslation();
  const { validUntil } = useAccount().user;
  const { formatDateTime } = useFormatters();
  return (
    <Card>
      <SectionLabel>{t('common.roles.temporary')}</SectionLabel>
      {validUntil !== null && (
        <Text variant="header">{t('home.accessEnds', { date: formatDateTime(validUntil) })}</Text>
      )}
      <Text color="secondary">{t('home.showCredentialHint')}</Text>
      <Button icon="qr-code-outline" label={t('home.showCredential')} onPress={() => router.navigate('/credential')} />
    </Card>
  );
}

/** The first card of Home: the role's state of the day and its main action. */
export function RoleSummary(): ReactNode {
  switch (useAccount().user.role) {
    case 'master':
    case 'relative':
      return <TodayCard />;
    case 'staff':
      return <GateSummary />;
    case 'admin':
      return <AdminSummary />;
    case 'viewer':
      return <ViewerSummary />;
    case 'temporary':
      return <TemporaryAccessSummary />;
  }
}

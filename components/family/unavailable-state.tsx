import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { family } from '@/locales/en/family';

/** For a screen whose record is gone or closed to this account. An old notification or a link can open one. */
export function UnavailableState({ subject }: { subject: keyof typeof family.unavailable }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people-outline"
      title={t(`family.unavailable.${subject}.title`)}
      message={t(`family.unavailable.${subject}.message`)}
      action={<Button variant="secondary" label={t('family.open')} onPress={() => router.dismissTo('/family')} />}
    />
  );
}

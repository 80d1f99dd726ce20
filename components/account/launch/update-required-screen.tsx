import { openURL } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { RequiredUpdate } from '@/hooks/account/use-required-update';
import { BlockingScreen } from './blocking-screen';

export function UpdateRequiredScreen({ appVersion, minimumVersion, storeUrl }: RequiredUpdate): ReactNode {
  const { t } = useTranslation();
  const [hasLinkFailed, setHasLinkFailed] = useState(false);

  const footer = (
    <>
      {(storeUrl === null || hasLinkFailed) && <Notice tone="accent" message={t('launch.update.searchStore')} />}
      {storeUrl !== null && (
        <Button
          icon="download-outline"
          label={t('launch.update.action')}
          onPress={() => openURL(storeUrl).catch(() => setHasLinkFailed(true))}
        />
      )}
    </>
  );
  return (
    <BlockingScreen footer={footer}>
      <EmptyState
        icon="arrow-up-circle-outline"
        title={t('launch.update.title')}
        message={t('launch.update.message')}
        action={
          <Text variant="caption" color="muted" isCentered>
            {t('launch.update.versions', { appVersion, minimumVersion })}
          </Text>
        }
      />
    </BlockingScreen>
  );
}

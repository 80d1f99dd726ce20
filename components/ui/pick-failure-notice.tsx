import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickResult } from '@/services/file-picker/file-picker';
import { TextButton } from './button';
import { Notice } from './notice';

export function PickFailureNotice({ status }: { status: PickResult['status'] | null }): ReactNode {
  const { t } = useTranslation();
  if (status === 'tooLarge') return <Notice tone="danger" message={t('reasons.fileTooLarge')} />;
  if (status === 'unavailable') return <Notice tone="danger" message={t('common.pickerUnavailable')} />;
  if (status !== 'permissionDenied') return null;
  return (
    <>
      <Notice tone="warning" message={t('common.cameraDenied')} />
      <TextButton label={t('common.openSettings')} onPress={openSettings} />
    </>
  );
}

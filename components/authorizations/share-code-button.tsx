import { type ReactNode, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useServices } from '@/contexts/services-context';
import { getFirstName } from '@/domain/text/names';
import { showToast } from '@/stores/toast-store';

interface ShareCodeButtonProps {
  personName: string;
  cardRef: RefObject<View | null>;
}

export function ShareCodeButton({ personName, cardRef }: ShareCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const [isSharing, setIsSharing] = useState(false);

  async function shareCard(): Promise<void> {
    if (!cardRef.current) return;
    setIsSharing(true);
    await sharing.shareView(cardRef.current).catch(() => showToast(t('family.shareFailed'), 'danger'));
    setIsSharing(false);
  }

  return (
    <Button
      icon="share-outline"
      label={t('authorizations.card.share', { name: getFirstName(personName) })}
      isLoading={isSharing}
      onPress={shareCard}
    />
  );
}

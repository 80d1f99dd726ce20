import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TakePhotoButton } from '@/components/account/take-photo-button';
import { CredentialCard } from '@/components/credential/credential-card';
import { PhoneRow } from '@/components/credential/phone-row';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/contexts/account-context';
import { formatTagId } from '@/domain/gate/nfc-tag';
import { useScreenAwake } from '@/hooks/ui/use-screen-awake';

export default function CredentialScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  useScreenAwake();

  return (
    <Screen isTab title={t('home.tabs.credential')} hasConnectionBanner={false}>
      <CredentialCard />
      {user.photoUrl === null && <TakePhotoButton subjectType="user" subject={user} />}
      <PhoneRow user={user} />
      <Row
        icon="radio-outline"
        title={user.nfcTagId ? formatTagId(user.nfcTagId) : t('credential.tag.none')}
        subtitle={t('credential.tag.label')}
      />
      <Text variant="caption" color="muted" isCentered>
        {t('credential.lockedFields')}
      </Text>
    </Screen>
  );
}

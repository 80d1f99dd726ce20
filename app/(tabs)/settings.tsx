import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyNotice } from '@/components/account/privacy-notice';
import { BiometricsRow } from '@/components/account/settings/biometrics-row';
import { ChangePasswordSheet } from '@/components/account/settings/change-password-sheet';
import { DeletionRequestRow } from '@/components/account/settings/deletion-request-row';
import { PreferencesCard } from '@/components/account/settings/preferences-card';
import { ReplaceCodeSheet } from '@/components/account/settings/replace-code-sheet';
import { SignOutButton } from '@/components/account/sign-out-button';
import { TakePhotoButton } from '@/components/account/take-photo-button';
import { NotificationPermissionRow } from '@/components/notifications/notification-permission-row';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { user, school } = useAccount();
  const [openSheet, setOpenSheet] = useState<'password' | 'code' | 'privacy' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen isTab title={t('home.tabs.settings')}>
      <Row
        leading={<Photo name={user.name} url={user.photoUrl} size={56} />}
        title={user.name}
        subtitle={t(`common.roles.${user.role}`)}
      >
        <Text variant="caption" color="muted">
          {user.email}
        </Text>
      </Row>
      <TakePhotoButton subjectType="user" subject={user} />

      <SectionLabel>{t('account.settings.sections.security')}</SectionLabel>
      <BiometricsRow />
      <Row
        icon="lock-closed-outline"
        title={t('account.settings.password.title')}
        onPress={() => setOpenSheet('password')}
      />
      <Row
        icon="key-outline"
        title={t('account.settings.code.title')}
        subtitle={t('account.settings.code.hint')}
        onPress={() => setOpenSheet('code')}
      />

      <SectionLabel>{t('account.settings.sections.preferences')}</SectionLabel>
      <NotificationPermissionRow />
      <PreferencesCard />

      <SectionLabel>{t('account.settings.sections.privacy')}</SectionLabel>
      <Row icon="shield-checkmark-outline" title={t('privacy.title')} onPress={() => setOpenSheet('privacy')} />
      <DeletionRequestRow />

      <SignOutButton />
      <Text selectable variant="caption" color="muted" isCentered>
        {t('account.settings.version', { appVersion })}
      </Text>

      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'code' && <ReplaceCodeSheet onClose={closeSheet} />}
      {openSheet === 'privacy' && (
        <Sheet title={t('privacy.title')} onClose={closeSheet}>
          <PrivacyNotice schoolName={school.name} privacyNotice={school.privacyNotice} />
        </Sheet>
      )}
    </Screen>
  );
}

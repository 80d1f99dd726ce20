import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SignOutButton } from '@/components/account/sign-out-button';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAccount } from '@/contexts/account-context';
import { useAppStores } from '@/contexts/stores-context';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '@/stores/preferences-store';
import { joinDetails } from '@/utils/format';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { preferences } = useAppStores();
  const { theme, language } = useStore(preferences);

  return (
    <Screen isTab title={t('home.tabs.settings')}>
      <Row
        leading={<Photo name={user.name} url={user.photoUrl} size={56} />}
        title={user.name}
        subtitle={joinDetails(t(`common.roles.${user.role}`), user.email)}
      />
      <SectionLabel>{t('account.settings.theme')}</SectionLabel>
      <SegmentedControl
        label={t('account.settings.theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`account.settings.themes.${value}`) }))}
        value={theme}
        onChange={(value) => preferences.updatePreferences({ theme: value })}
      />
      <SectionLabel>{t('account.settings.language')}</SectionLabel>
      <SegmentedControl
        label={t('account.settings.language')}
        options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`account.settings.languages.${value}`) }))}
        value={language}
        onChange={(value) => preferences.updatePreferences({ language: value })}
      />
      <SignOutButton />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/card';
import { SegmentedField } from '@/components/ui/segmented-field';
import { useAppStores } from '@/contexts/stores-context';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '@/stores/preferences-store';

export function PreferencesCard(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useAppStores();
  const { theme, language } = useStore(preferences);

  return (
    <Card>
      <SegmentedField
        label={t('account.settings.theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`account.settings.themes.${value}`) }))}
        value={theme}
        onChange={(value) => preferences.updatePreferences({ theme: value })}
      />
      <SegmentedField
        label={t('account.settings.language')}
        hint={t('account.settings.languageHint')}
        options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`account.settings.languages.${value}`) }))}
        value={language}
        onChange={(value) => preferences.updatePreferences({ language: value })}
      />
    </Card>
  );
}

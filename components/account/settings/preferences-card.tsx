import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAppStores } from '@/contexts/stores-context';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '@/stores/preferences-store';

export function PreferencesCard(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useAppStores();
  const { theme, language } = useStore(preferences);

  return (
    <Card>
      <Field label={t('account.settings.theme')}>
        <SegmentedControl
          overflow="wrap"
          label={t('account.settings.theme')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`account.settings.themes.${value}`) }))}
          value={theme}
          onChange={(value) => preferences.updatePreferences({ theme: value })}
        />
      </Field>
      <Field label={t('account.settings.language')} hint={t('account.settings.languageHint')}>
        <SegmentedControl
          overflow="wrap"
          label={t('account.settings.language')}
          options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`account.settings.languages.${value}`) }))}
          value={language}
          onChange={(value) => preferences.updatePreferences({ language: value })}
        />
      </Field>
    </Card>
  );
}

import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useLanguage } from '@/hooks/account/use-language';
import { createI18n } from '@/locales/create-i18n';

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

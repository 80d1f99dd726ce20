import { useLocales } from 'expo-localization';
import { useStore } from 'zustand';
import { useAppStores } from '@/contexts/stores-context';
import { type Language, languageSchema } from '@/domain/database/fields';

/** Returns the language chosen in Settings, or else the device's first supported language. */
export function useLanguage(): Language {
  const preference = useStore(useAppStores().preferences, (state) => state.language);
  const deviceLanguages = useLocales().flatMap(({ languageCode }) => languageSchema.safeParse(languageCode).data ?? []);
  return preference === 'system' ? (deviceLanguages[0] ?? 'en') : preference;
}

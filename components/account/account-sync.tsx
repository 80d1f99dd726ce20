import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import type { Language } from '@/domain/database/fields';
import { useLanguage } from '@/hooks/account/use-language';
import { useIsOnline } from '@/hooks/data/use-is-online';
import { useMediaUri } from '@/hooks/media/use-media-uri';

/** Downloads the user's photo for the offline credential, and stores the app's language for notifications. */
export function AccountSync(): null {
  const { api } = useServices();
  const { user } = useAccount();
  const appLanguage = useLanguage();
  const isOnline = useIsOnline();
  useMediaUri(user.photoUrl);

  // A change of user.language must not run this, or two devices with different languages would overwrite it in a loop.
  const saveLanguage = useLatestCallback((language: Language) => {
    if (language !== user.language) void api.runCommand('updatePreferences', { language });
  });
  useEffect(() => {
    if (isOnline) saveLanguage(appLanguage);
  }, [appLanguage, isOnline, saveLanguage]);

  return null;
}

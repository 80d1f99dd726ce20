import { openURL } from 'expo-linking';

function createPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

/** Opens the dialer. Returns false on a device that cannot make calls. */
export function callPhone(phone: string): Promise<boolean> {
  return openURL(createPhoneUrl(phone)).catch(() => false);
}

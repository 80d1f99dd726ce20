import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/services-context';
import { useAppResume } from '@/hooks/ui/use-app-resume';
import type { NfcAvailability } from '@/services/nfc/nfc-reader';

/** Returns `unsupported` until the device answers. Reads again when the user returns from the system settings. */
export function useNfcAvailability(): NfcAvailability {
  const { nfc } = useServices();
  const [availability, setAvailability] = useState<NfcAvailability>('unsupported');

  useEffect(() => void nfc.getAvailability().then(setAvailability), [nfc]);
  useAppResume(() => void nfc.getAvailability().then(setAvailability));

  return availability;
}

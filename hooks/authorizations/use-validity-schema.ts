import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { checkValidity, validitySchema } from '@/domain/authorizations/validity';

/** Adds the school's limits, so that a form sends no window that the server would refuse. `ValidityField` says why. */
export function useValiditySchema(): typeof validitySchema {
  const { school } = useAccount();
  const { clock } = useServices();
  return validitySchema.refine((validity) => checkValidity(validity, school, clock.getTime()) === null);
}

import { useAccount } from '@/contexts/account-context';
import { MINUTE_MS } from '@/domain/time/duration';
import { getSchoolDay } from '@/domain/time/school-time';
import { useNow } from './use-now';

export function useSchoolDay(): string {
  return getSchoolDay(useNow(MINUTE_MS), useAccount().school.timeZone);
}

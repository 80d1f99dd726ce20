import { MINUTE_MS } from '@/domain/time/duration';
import type { BoardingPass } from '@/domain/transport/boarding-pass';
import { useNow } from '@/hooks/time/use-now';

export function useIsPassExpired(boardingPass: BoardingPass): boolean {
  return boardingPass.validTo <= useNow(MINUTE_MS);
}

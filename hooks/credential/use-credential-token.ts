import { useStore } from 'zustand';
import { useAccount } from '@/contexts/account-context';
import { useCredentialStore } from '@/contexts/stores-context';
import { selectCurrentToken } from '@/domain/credential/credential-tokens';
import { SECOND_MS } from '@/domain/time/duration';
import { useQrPublicKey } from '@/hooks/account/use-qr-public-key';
import { useNow } from '@/hooks/time/use-now';

export type CredentialToken =
  | { status: 'loading' }
  | { status: 'unavailable'; retry(): void }
  | { status: 'ready'; qrToken: string; remainingSeconds: number };

export function useCredentialToken(): CredentialToken {
  const store = useCredentialStore();
  const { batch, isLoading } = useStore(store);
  const { qrSubjectId } = useAccount().user;
  const qrPublicKey = useQrPublicKey();
  const now = useNow(SECOND_MS);

  const token = batch && selectCurrentToken(batch, now);
  if (token)
    return {
      status: 'ready',
      qrToken: token.qrToken,
      remainingSeconds: Math.ceil((token.rotatesAt - now) / SECOND_MS),
    };
  return isLoading
    ? { status: 'loading' }
    : { status: 'unavailable', retry: () => store.refreshTokens(qrSubjectId, qrPublicKey) };
}

import { getTokenExp, TOKEN_BATCH_SIZE, TOKEN_PERIOD_SECONDS } from '@/domain/credential/credential-tokens';
import { SECOND_MS } from '@/domain/time/duration';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const issueCredentialTokens: CommandHandler<'issueCredentialTokens'> = async ({ caller, services, now }) => {
  const { tokenSigner } = services;
  const { qrSubjectId } = caller;
  const firstExp = Math.floor(now / SECOND_MS) + TOKEN_PERIOD_SECONDS;
  const signatures = Array.from({ length: TOKEN_BATCH_SIZE }, (_, index) =>
    tokenSigner.createSignature({ type: 'credential', id: qrSubjectId, exp: getTokenExp(firstExp, index) }),
  );
  return acceptCommand({ qrSubjectId, qrPublicKey: tokenSigner.getPublicKey(), firstExp, signatures });
};

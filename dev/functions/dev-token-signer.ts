import { DEV_SIGNING_SEED_HEX } from '@/dev/settings';
import { createTokenSigner } from '@/functions/src/credential/token-signer';

const ED25519_PKCS8_PREFIX_HEX = '302e020100300506032b657004220420';

export const devTokenSigner = createTokenSigner(() =>
  Buffer.from(ED25519_PKCS8_PREFIX_HEX + DEV_SIGNING_SEED_HEX, 'hex').toString('base64'),
);

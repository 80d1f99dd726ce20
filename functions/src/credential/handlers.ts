import { issueCredentialTokens } from './issue-credential-tokens';
import { updatePhone } from './update-phone';

export const credentialHandlers = { issueCredentialTokens, updatePhone };

export type AccountReason = 'wrongPassword' | 'accountDisabled';

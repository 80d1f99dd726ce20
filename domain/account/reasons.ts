export type AccountReason = 'wrongPassword' | 'accountDisabled' | 'photoAlreadySet';

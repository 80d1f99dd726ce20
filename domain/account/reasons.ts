export type AccountReason = 'wrongPassword' | 'wrongCurrentPassword' | 'accountDisabled' | 'photoAlreadySet';

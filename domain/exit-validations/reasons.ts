export type ExitValidationReason = 'validationAnswered' | 'validationEnded' | 'validationNotNeeded';

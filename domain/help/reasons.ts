export type HelpReason = 'tutorialLimitReached';

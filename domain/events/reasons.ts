export type EventsReason =
  'eventCancelled' | 'eventNotToday' | 'eventDatePast' | 'eventNotInvited' | 'eventAlreadyAttended';

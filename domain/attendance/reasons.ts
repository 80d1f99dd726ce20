export type AttendanceReason =
  'noticeAlreadyExists' | 'noticeDateInFuture' | 'justificationAlreadyAccepted' | 'justificationReplaced';

export type DocumentsReason =
  | 'documentClosed'
  | 'documentAlreadyAnswered'
  | 'documentChanged'
  | 'documentLocked'
  | 'documentHasResponses'
  | 'documentTermsFrozen'
  | 'documentFullyAnswered'
  | 'confirmationCodeWrong'
  | 'confirmationCodeExpired'
  | 'signatureRequired';

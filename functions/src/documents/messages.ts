import { CONFIRMATION_CODE_LIFETIME_MS } from '@/domain/documents/confirmation';
import type { SchoolDocument } from '@/domain/documents/document';
import { MINUTE_MS } from '@/domain/time/duration';
import type { NotificationContent } from '@/functions/src/notifications/notify';

export function createPublicationMessage({ id, title, requiresSignature }: SchoolDocument): NotificationContent {
  return {
    subject: { type: 'document', id },
    text: {
      en: { title: requiresSignature ? 'New document to sign' : 'New document to accept', body: title },
      es: { title: requiresSignature ? 'Nuevo documento por firmar' : 'Nuevo documento por aceptar', body: title },
    },
  };
}

export function createReminderMessage({ id, title }: SchoolDocument): NotificationContent {
  return {
    subject: { type: 'document', id },
    text: {
      en: { title: 'A document needs your answer', body: `“${title}” is still pending.` },
      es: { title: 'Un documento espera tu respuesta', body: `“${title}” sigue pendiente.` },
    },
  };
}

export function createConfirmationCodeMessage({ id, title }: SchoolDocument, code: string): NotificationContent {
  const minuteCount = CONFIRMATION_CODE_LIFETIME_MS / MINUTE_MS;
  return {
    subject: { type: 'document', id },
    text: {
      en: {
        title: `Your confirmation code is ${code}`,
        body: `Use it within ${minuteCount} minutes to accept “${title}”.`,
      },
      es: {
        title: `Tu código de confirmación es ${code}`,
        body: `Úsalo en los próximos ${minuteCount} minutos para aceptar “${title}”.`,
      },
    },
  };
}

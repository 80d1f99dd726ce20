import type { Authorization } from '@/domain/authorizations/authorization';
import type { Language } from '@/domain/database/fields';
import type { LocalizedText } from '@/functions/src/notifications/notify';

export type AuthorizationChange = 'created' | 'revoked';

interface ChangeDescription {
  authorization: Authorization;
  callerName: string;
  studentNames: string[];
  timeZone: string;
}

function formatPhrases(
  language: Language,
  { authorization, studentNames, timeZone }: ChangeDescription,
): { students: string; period: string } {
  const dateFormat = new Intl.DateTimeFormat(language, {
    timeZone,
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return {
    students: new Intl.ListFormat(language).format(studentNames),
    period: dateFormat.formatRange(authorization.validFrom, authorization.validTo),
  };
}

export function createMasterText(change: AuthorizationChange, description: ChangeDescription): LocalizedText {
  const { callerName } = description;
  const { personName } = description.authorization;
  const en = formatPhrases('en', description);
  const es = formatPhrases('es', description);
  if (change === 'revoked') {
    return {
      en: {
        title: `${personName} can no longer collect`,
        body: `${callerName} revoked the authorization for ${en.students}.`,
      },
      es: {
        title: `${personName} ya no puede recoger`,
        body: `${callerName} revocó la autorización para ${es.students}.`,
      },
    };
  }
  return {
    en: {
      title: `${personName} may collect ${en.students}`,
      body: `${callerName} authorized it for ${en.period}. You can revoke it.`,
    },
    es: {
      title: `${personName} puede recoger a ${es.students}`,
      body: `${callerName} lo autorizó: ${es.period}. Puedes revocarlo.`,
    },
  };
}

export function createHolderText(change: AuthorizationChange, description: ChangeDescription): LocalizedText {
  const { callerName } = description;
  const en = formatPhrases('en', description);
  const es = formatPhrases('es', description);
  if (change === 'revoked') {
    return {
      en: { title: `You can no longer collect ${en.students}`, body: `${callerName} revoked the authorization.` },
      es: { title: `Ya no puedes recoger a ${es.students}`, body: `${callerName} revocó la autorización.` },
    };
  }
  return {
    en: {
      title: `You may collect ${en.students}`,
      body: `${callerName} authorized you for ${en.period}. Show your own credential at the gate.`,
    },
    es: {
      title: `Puedes recoger a ${es.students}`,
      body: `${callerName} te autorizó: ${es.period}. Muestra tu propia credencial en la puerta.`,
    },
  };
}

import type { LocalizedText } from '@/functions/src/notifications/notify';

export function createRelativeConfirmedText(masterName: string): LocalizedText {
  return {
    en: {
      title: 'You are now part of the family',
      body: `${masterName} confirmed you. Show your credential at the gate to collect.`,
    },
    es: {
      title: 'Ya eres parte de la familia',
      body: `${masterName} te confirmó. Muestra tu credencial en la puerta para recoger.`,
    },
  };
}

export function createMasterTransferredText(familyName: string): LocalizedText {
  return {
    en: {
      title: 'You are now the master relative',
      body: `You manage the relatives, codes and documents of the ${familyName} family.`,
    },
    es: {
      title: 'Ahora eres el familiar titular',
      body: `Administras los familiares, códigos y documentos de la familia ${familyName}.`,
    },
  };
}

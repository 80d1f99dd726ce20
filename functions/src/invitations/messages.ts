import type { LocalizedText } from '@/functions/src/notifications/notify';

export function createKeyUsedText(name: string): LocalizedText {
  return {
    en: {
      title: `${name} used your key`,
      body: 'Check their name and photo. They cannot collect until you confirm them.',
    },
    es: {
      title: `${name} usó tu clave`,
      body: 'Revisa su nombre y su foto. No podrá recoger a nadie sin tu confirmación.',
    },
  };
}

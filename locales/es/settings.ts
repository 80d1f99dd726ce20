import type * as en from '@/locales/en/settings';

export const settings: typeof en.settings = {
  sections: { security: 'Seguridad', preferences: 'Preferencias', privacy: 'Privacidad' },
  theme: 'Apariencia',
  themes: { system: 'Sistema', light: 'Clara', dark: 'Oscura' },
  language: 'Idioma',
  languageHint: 'También se usa en tus notificaciones.',
  languages: { system: 'Sistema', en: 'English', es: 'Español' },
  biometrics: {
    title: 'Bloqueo biométrico',
    hint: 'Pide tu rostro o huella al abrir y tras 5 minutos fuera',
    unavailable: 'Primero agrega un rostro o una huella en los ajustes de tu teléfono',
    notRecognized: 'No se te reconoció, así que el bloqueo sigue apagado.',
  },
  password: {
    title: 'Cambiar contraseña',
    message:
      'La sesión de tus otros teléfonos se cierra en menos de una hora. Si perdiste uno, cierra sesión y usa “¿Olvidaste tu contraseña?”, que lo bloquea al instante.',
    current: 'Contraseña actual',
    changed: 'Contraseña cambiada',
  },
  code: {
    title: 'Cambiar código de registro',
    hint: 'Si lo perdiste o alguien más lo vio',
    message: 'Tu código actual deja de servir y recibes uno nuevo. Escribe tu contraseña para confirmar.',
    action: 'Cambiar mi código',
    replaced: 'Tu código nuevo',
  },
  version: 'Bellgate versión {{appVersion}}',
};

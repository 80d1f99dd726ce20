import type * as en from '@/locales/en/account';

export const account: typeof en.account = {
  tagline: 'Cada niño a casa con la persona correcta',
  email: 'Correo electrónico',
  password: 'Contraseña',
  newPassword: 'Contraseña nueva',
  newPasswordHint: '8 caracteres o más',
  registrationCode: 'Código de registro',
  signIn: 'Iniciar sesión',
  sessionRevoked:
    'Tu sesión se cerró porque se cambió tu contraseña o la escuela reexpidió tu credencial. Si no lo esperabas, llama a la escuela.',
  slowRequest: 'Está tardando más de lo normal. Puedes seguir esperando o reintentar.',
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión en este teléfono?',
    message: 'Tu credencial y las fotos guardadas se borran de este teléfono. Necesitas conexión para volver a entrar.',
    unsentScans_one:
      'Hay {{count}} registro sin enviar. Se queda en este teléfono hasta que entre alguien del personal de puerta.',
    unsentScans_other:
      'Hay {{count}} registros sin enviar. Se quedan en este teléfono hasta que entre alguien del personal de puerta.',
    gateOffline: 'Esta puerta no tiene conexión. Nadie podrá escanear con este teléfono hasta que vuelva.',
  },
  status: {
    pending: {
      title: 'Falta que te confirmen',
      message: 'El familiar titular tiene que confirmarte primero. Bellgate se abrirá en cuanto lo haga.',
      addPhoto: 'Agrega tu foto para que el familiar titular pueda reconocerte y confirmarte.',
    },
    suspended: { title: 'Tu acceso está en pausa', message: 'Comunícate con la escuela para saber más.' },
    expired: { title: 'Tu acceso terminó', message: 'Si necesitas más tiempo, pídelo en la escuela.' },
    deleted: {
      title: 'Esta cuenta se eliminó',
      message: 'Si no lo esperabas, comunícate con tu familia o con la escuela.',
    },
  },
  photo: {
    title: 'Foto de la credencial',
    add: 'Agregar foto',
    replace: 'Cambiar foto',
    hint: 'Que se vea toda la cara, con buena luz. Una vez guardada, solo la escuela puede cambiarla.',
    replaceHint: 'El personal de puerta verá la foto nueva de inmediato. La actual se borra.',
    save: 'Guardar foto',
    saved: 'Foto guardada',
  },
  settings: {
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
        'La sesión de tus otros teléfonos se cierra al instante y sus códigos QR dejan de servir. Aquí sigues con la sesión abierta.',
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
  },
  ownCode: {
    label: 'Tu código de registro',
    shownOnce: 'Solo se muestra esta vez. Anótalo y no lo compartas.',
    confirm: 'Ya guardé mi código',
  },
};

export const accountReasons: typeof en.accountReasons = {
  wrongPassword: 'El correo o la contraseña no son correctos. Revísalos y vuelve a intentarlo.',
  photoAlreadySet: 'Ya hay una foto guardada. Solo la escuela puede cambiarla.',
  wrongCurrentPassword: 'La contraseña no es correcta. Revísala y vuelve a intentarlo.',
  registrationCodeNotValid: 'Código no válido. Revísalo o pide uno nuevo en la escuela.',
  recoveryNotValid: 'Código no válido para este correo. Usa el correo con el que inicias sesión.',
  alreadySignedUp: 'Este código ya tiene una cuenta. Inicia sesión o restablece la contraseña.',
  signUpInProgress: 'Este registro todavía se está procesando. Vuelve a intentarlo en un minuto.',
  notSignedUp: 'Este código todavía no tiene cuenta. Úsalo primero para registrarte.',
  signInEmailInUse: 'Otra cuenta ya usa este correo. Escribe uno distinto.',
  tooManyCodeAttempts: 'Demasiados intentos fallidos. Inténtalo más tarde o cambia entre Wi-Fi y datos móviles.',
  successorRequired: 'Esta familia todavía tiene alumnos. Otro familiar debe quedar como titular primero.',
  lastAdminRequired: 'Es la única cuenta de administración de la escuela. Primero debe registrarse otra.',
  accountDisabled: 'Esta cuenta está desactivada. Comunícate con la escuela.',
};

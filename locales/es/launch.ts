import type * as en from '@/locales/en/launch';

export const launch: typeof en.launch = {
  offline: {
    credentialMessage: 'Revisa tu Wi-Fi o tus datos móviles. Tu credencial sigue funcionando en la puerta.',
    gateMessage:
      'La puerta puede seguir trabajando. Los registros se guardan en este teléfono y se envían al volver la conexión.',
    openCredential: 'Abrir mi credencial',
    keepScanning: 'Seguir escaneando',
    retryFailed: 'Sigues sin señal. Bellgate se abrirá en cuanto vuelva.',
    credentialNote: 'El resto de Bellgate se abrirá cuando vuelva la conexión.',
  },
  lock: {
    title: 'Bellgate está bloqueado',
    message: 'Usa tu rostro, tu huella o tu contraseña para continuar.',
    prompt: 'Confirma que eres tú',
    useBiometrics: 'Usar rostro o huella',
    usePassword: 'Usar mi contraseña',
    unlock: 'Desbloquear',
  },
  update: {
    title: 'Actualización necesaria',
    message: 'Esta versión de Bellgate ya no funciona con tu escuela. Actualízala para continuar.',
    versions: 'Tienes la {{appVersion}}. Necesitas la {{minimumVersion}} o una posterior.',
    action: 'Actualizar Bellgate',
    searchStore: 'Abre la tienda de aplicaciones de tu teléfono y busca Bellgate.',
  },
};

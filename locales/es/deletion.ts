import type * as en from '@/locales/en/deletion';

export const deletion: typeof en.deletion = {
  row: {
    title: 'Solicitar eliminar mi cuenta',
    hint: 'La escuela revisa cada solicitud',
    requested: 'Eliminación solicitada',
    pending: 'En revisión',
    declined: 'Tu última solicitud se rechazó: {{reason}}',
  },
  request: {
    title: '¿Pedir que se elimine tu cuenta?',
    message:
      'Cuando la escuela lo complete, tu acceso, credencial, nombre, foto y datos de contacto se borran para siempre, y tus códigos de entrega dejan de servir. Mientras tanto, tu cuenta funciona como siempre.',
    masterNote: 'Si tu familia todavía tiene alumnos, la escuela primero nombra titular a otro familiar.',
    action: 'Enviar solicitud',
    done: 'Solicitud enviada a la escuela',
  },
  withdraw: {
    title: 'Tu solicitud está en revisión',
    message: 'La escuela todavía no responde. Puedes retirar la solicitud y conservar tu cuenta.',
    action: 'Retirar solicitud',
    done: 'Solicitud retirada',
  },
  list: {
    title: 'Solicitudes de eliminación',
    requestedAt: 'Solicitud: {{date}}',
    decline: 'Rechazar',
    declineFor: 'Rechazar la solicitud de {{name}}',
    deleteFor: 'Eliminar la cuenta de {{name}}',
    empty: {
      title: 'No hay solicitudes abiertas',
      message: 'Cuando alguien pida en Ajustes eliminar su cuenta, recibirás una notificación y aparecerá aquí.',
    },
  },
  complete: {
    title: '¿Eliminar a {{name}}?',
    message:
      'Se borran su acceso, nombre, datos de contacto, foto, credencial, etiqueta y códigos de entrega. Las bitácoras conservan sus registros sin nombre. No se puede deshacer.',
    successor: 'Elige al nuevo familiar titular',
    notRegistered: 'aún sin registrarse',
    noCandidates: 'Esta familia tiene alumnos y ningún otro familiar activo. Primero agrega uno a la familia.',
    action: 'Eliminar para siempre',
    done: 'Cuenta eliminada',
  },
  decline: {
    title: '¿Rechazar esta solicitud?',
    message: '{{name}} conserva su cuenta y verá tu motivo.',
    mistake: 'Se envió por error',
    visitOffice: 'Pasa primero a la dirección',
    action: 'Rechazar solicitud',
    done: 'Solicitud rechazada',
  },
};

import type * as en from '@/locales/en/exit-validations';

export const exitValidations: typeof en.exitValidations = {
  title: 'Solicitud de salida',
  question: '¿{{name}} puede salir sin acompañante?',
  askedNow: 'Se acaba de preguntar',
  askedAgo: 'Se preguntó hace {{count}} min',
  answeredAt: 'Respondió a las {{time}}',
  answeredByPhoneAt: 'Respondió por teléfono a las {{time}}',
  offline: 'Sin conexión no se puede validar esta salida. Llama a la familia para que venga a la puerta.',
  noMaster: 'Este alumno no tiene un titular a quien preguntar. Llama a la dirección.',
  masterHasNoApp: '{{name}} no se ha registrado en la app. Llámale, y la dirección puede registrar su respuesta.',
  progress: {
    notRequested: {
      title: 'Requiere validación del titular',
      chip: 'Sin preguntar',
      message: 'Toca Salida para preguntar al titular si {{name}} puede salir sin acompañante.',
    },
    waiting: {
      title: 'Esperando a la familia',
      chip: 'En espera',
      message: '{{timingText}}. La salida está bloqueada: que {{name}} espere aquí.',
    },
    unanswered: {
      title: 'Aún sin respuesta',
      chip: 'Aún sin respuesta',
      message: '{{timingText}}. Que {{name}} espere aquí, y llama a la familia.',
    },
    approved: {
      title: 'Salida aprobada',
      chip: 'Aprobada',
      message: '{{timingText}}. {{name}} puede salir hoy una vez sin acompañante.',
    },
    denied: {
      title: 'Salida rechazada',
      chip: 'Rechazada',
      message: '{{timingText}}. {{name}} se queda hasta que llegue un adulto autorizado.',
    },
  },
  statuses: {
    pending: {
      title: '¿{{name}} puede salir sin acompañante?',
      message:
        '{{name}} está en la puerta sin un adulto y se queda en la escuela hasta que respondas. El personal preguntó a las {{time}}.',
    },
    approved: {
      title: '{{name}} puede salir sin acompañante',
      message: 'La puerta ya tiene tu aprobación. Vale para una salida hoy.',
    },
    denied: {
      title: '{{name}} no puede salir sin acompañante',
      message: 'La puerta ya tiene tu respuesta. Para cambiarla, llama a la escuela y te preguntarán de nuevo.',
    },
    used: {
      title: '{{name}} salió con tu aprobación',
      message: 'Para volver a salir sin acompañante necesita otra aprobación.',
    },
    closed: { title: 'Esta solicitud se cerró', message: '{{name}} ya no necesita tu respuesta para salir.' },
    expired: {
      title: 'Esta solicitud terminó',
      message: 'Era solo para ese día. Si hace falta, te preguntarán de nuevo.',
    },
  },
  requestedLabel: 'La puerta preguntó',
  answeredLabels: { master: 'Respuesta en la app', phone: 'Respuesta por teléfono' },
  approve: 'Aprobar esta salida',
  deny: 'Rechazar',
  withdraw: 'Retirar mi aprobación',
  answered: { approved: 'La puerta ya sabe que {{name}} puede salir', denied: '{{name}} se quedará en la escuela' },
  unavailable: {
    title: 'Esta solicitud no está disponible',
    message: 'Solo el titular de la familia puede verla y responderla.',
    action: 'Ir al inicio',
  },
  askAgain: {
    open: 'Preguntar de nuevo',
    title: '¿Preguntar otra vez a la familia?',
    message: 'Ya dijeron que {{name}} no puede salir sin acompañante. Pregunta de nuevo solo si algo cambió.',
    confirm: 'Enviar otra solicitud',
    done: 'Nueva solicitud enviada',
  },
  phone: {
    open: 'Registrar respuesta telefónica',
    title: 'Respuesta por teléfono',
    message: 'Registra solo lo que te dijo el titular. Queda en el registro con tu nombre y se le notifica.',
    answers: { approved: 'Sí, la aprobó', denied: 'No, la rechazó' },
    reasonHint: 'Con quién hablaste y cómo supiste que era esa persona.',
    confirm: 'Registrar respuesta',
    done: 'Respuesta registrada',
  },
};

export const exitValidationsReasons: typeof en.exitValidationsReasons = {
  validationAnswered: 'Esta solicitud ya tiene respuesta.',
  validationEnded: 'Esta solicitud terminó y ya no se puede responder.',
  validationNotNeeded: '{{name}} puede salir sin acompañante, así que no hace falta preguntar.',
};

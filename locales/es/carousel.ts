import type * as en from '@/locales/en/carousel';

export const carousel: typeof en.carousel = {
  delivered: 'Entregados',
  deliver: 'Entregar',
  deliverStudent: 'Entregar a {{name}}',
  deliveredTo: '{{student}} se entregó a {{receiver}}',
  withReceiver: 'con {{name}}',
  justAdded: 'hace un momento',
  waiting: 'espera {{minutes}} min',
  openViewer: 'Abrir el visor',
  noOneWaiting: 'Nadie en espera',
  emptyQueue: 'Escanea a un adulto y agrega a sus alumnos al carrusel.',
  emptyDelivered: {
    title: 'Aún no hay entregas',
    message: 'Aquí verás a los alumnos entregados hoy desde el carrusel.',
  },
  cancel: {
    open: 'Cancelar la entrega de {{name}}',
    title: '¿Cancelar esta entrega?',
    message: '{{name}} pierde su lugar en la fila y se queda en la escuela.',
    confirm: 'Cancelar entrega',
    done: '{{name}} ya no está en la fila',
    suggestions: { mistake: 'Se agregó por error', adultLeft: 'El adulto se fue', studentStays: 'El alumno se queda' },
  },
  flag: {
    title: 'Señalar esta entrega',
    collecting: 'Recoge a {{name}}',
    message: 'El personal de puerta tendrá que revisarla antes de entregar al alumno.',
    confirm: 'Avisar a la puerta',
    done: 'Se avisó a la puerta',
    flagged: 'Señalada',
    flaggedBecause: 'Señalada en el visor: {{reason}}',
    acknowledge: 'Ya revisé esta entrega',
    reasons: {
      unknownPerson: 'El adulto no coincide con la foto',
      studentConcern: 'El alumno parece dudar',
      other: 'Algo más no se ve bien',
    },
  },
  viewer: {
    summary: '{{queued}} en fila · entregas: {{delivered}}',
    live: 'En vivo',
    reconnecting: 'Reconectando',
    foreignBanner: '{{receiver}} no es familiar y recoge a {{students}} en la isla {{island}}',
    moreForeign: 'Y {{count}} más en la lista',
    noIslands: { title: 'Aún no hay islas', message: 'La administración agrega los puntos de entrega en Islas.' },
  },
};

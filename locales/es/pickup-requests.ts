import type * as en from '@/locales/en/pickup-requests';

export const pickupRequests: typeof en.pickupRequests = {
  request: 'Solicitar entrega',
  students: '¿A quién recoges?',
  explanation: 'Envíala al llegar a la escuela. El personal revisa tu foto y te indica dónde esperar.',
  offlineHint: 'Si no hay señal, muestra tu credencial en la puerta.',
  send: 'Ya llegué',
  sent: 'El personal ya sabe que llegaste',
  steps: { waiting: 'Solicitada', queued: 'En fila', delivered: 'Entregado' },
  waiting: 'Esperando al personal',
  relativeWaiting: '{{name}} está en la puerta',
  goToIsland: 'Ve a la {{island}}',
  sentAt: 'enviada a las {{time}}',
  withdraw: 'Retirar solicitud',
  withdrawn: 'Solicitud retirada',
  arriving: {
    title: 'Llegando',
    justArrived: 'acaba de llegar',
    enqueue: 'Agregar al carrusel: {{name}}',
    empty: {
      title: 'Nadie está llegando',
      message: 'Los familiares que toquen “Solicitar entrega” aparecerán aquí con su foto.',
    },
  },
};

export const pickupRequestsReasons: typeof en.pickupRequestsReasons = {
  studentNotAwaitingPickup: '{{name}} ya está en la fila o ya salió.',
};

import type { PickupRequestsReason } from '@/domain/pickup-requests/reasons';

export const pickupRequests = {
  request: 'Request pickup',
  students: 'Who are you picking up?',
  explanation: 'Send it when you reach the school. Staff check your photo and tell you where to wait.',
  offlineHint: 'With no signal, show your credential at the gate instead.',
  send: 'I’m here',
  sent: 'The gate knows you are here',
  steps: { waiting: 'Requested', queued: 'In line', delivered: 'Delivered' },
  waiting: 'Waiting for the gate',
  relativeWaiting: '{{name}} is at the gate',
  goToIsland: 'Go to {{island}}',
  sentAt: 'sent {{time}}',
  withdraw: 'Withdraw request',
  withdrawn: 'Request withdrawn',
  arriving: {
    title: 'Arriving',
    justArrived: 'just arrived',
    enqueue: 'Add to carousel: {{name}}',
    empty: {
      title: 'No one is arriving',
      message: 'Relatives who tap “Request pickup” appear here with their photo.',
    },
  },
};

export const pickupRequestsReasons: Record<PickupRequestsReason, string> = {
  studentNotAwaitingPickup: '{{name}} is already in line or has left.',
};

import type { ExitValidationReason } from '@/domain/exit-validations/reasons';

export const exitValidations = {
  title: 'Exit request',
  question: 'May {{name}} leave alone?',
  askedNow: 'Asked just now',
  askedAgo: 'Asked {{count}} min ago',
  answeredAt: 'Answered at {{time}}',
  answeredByPhoneAt: 'Answered by phone at {{time}}',
  offline: 'This exit cannot be validated without a connection. Call the family to come to the gate.',
  noMaster: 'This student has no master relative to ask. Call the office.',
  masterHasNoApp: '{{name}} has not registered in the app. Call, and an admin can record the answer.',
  progress: {
    notRequested: {
      title: 'Needs master validation',
      chip: 'Not asked',
      message: 'Tap Exit to ask the master relative whether {{name}} may leave alone.',
    },
    waiting: {
      title: 'Waiting for the family',
      chip: 'Waiting',
      message: '{{timingText}}. The exit is blocked: keep {{name}} here.',
    },
    unanswered: {
      title: 'No answer yet',
      chip: 'No answer yet',
      message: '{{timingText}}. Keep {{name}} here and call the family.',
    },
    approved: {
      title: 'Exit approved',
      chip: 'Approved',
      message: '{{timingText}}. {{name}} may leave alone once today.',
    },
    denied: {
      title: 'Exit denied',
      chip: 'Denied',
      message: '{{timingText}}. {{name}} stays until an authorized adult comes.',
    },
  },
  statuses: {
    pending: {
      title: 'May {{name}} leave alone?',
      message: '{{name}} is at the gate with no adult, and stays at school until you answer. Staff asked at {{time}}.',
    },
    approved: { title: '{{name}} may leave alone', message: 'The gate has your approval. It covers one exit today.' },
    denied: {
      title: '{{name}} may not leave alone',
      message: 'The gate has your answer. To change it, call the school and they will ask you again.',
    },
    used: { title: '{{name}} left with your approval', message: 'Leaving alone again needs a new approval.' },
    closed: { title: 'This request is closed', message: '{{name}} no longer needs your answer to leave.' },
    expired: {
      title: 'This request has ended',
      message: 'It was only for that day. The gate will ask again if needed.',
    },
  },
  requestedLabel: 'Asked by the gate',
  answeredLabels: { master: 'Answered in the app', phone: 'Answered by phone' },
  approve: 'Approve this exit',
  deny: 'Deny',
  withdraw: 'Withdraw my approval',
  answered: { approved: 'The gate knows that {{name}} may leave', denied: 'The gate will keep {{name}} at school' },
  unavailable: {
    title: 'This request is not available',
    message: 'Only the family’s master relative can see and answer it.',
    action: 'Go to Home',
  },
  askAgain: {
    open: 'Ask again',
    title: 'Ask the family again?',
    message: 'They already said that {{name}} may not leave alone. Ask again only if something has changed.',
    confirm: 'Send a new request',
    done: 'New request sent',
  },
  phone: {
    open: 'Record a phone answer',
    title: 'Answer by phone',
    message: 'Record only what the master relative told you. It is logged under your name, and they are notified.',
    answers: { approved: 'Yes, approved', denied: 'No, denied' },
    reasonHint: 'Who you spoke to, and how you knew it was them.',
    confirm: 'Record answer',
    done: 'Answer recorded',
  },
};

export const exitValidationsReasons: Record<ExitValidationReason, string> = {
  validationAnswered: 'This request was already answered.',
  validationEnded: 'This request has ended, so it can no longer be answered.',
  validationNotNeeded: '{{name}} may leave alone, so there is nothing to ask.',
};

export const deletion = {
  row: {
    title: 'Request account deletion',
    hint: 'The school office reviews each request',
    requested: 'Deletion requested',
    pending: 'In review',
    declined: 'Your last request was declined: {{reason}}',
  },
  request: {
    title: 'Ask to delete your account?',
    message:
      'When the school office completes it, your sign-in, credential, name, photo and contact details are erased for good, and your pickup codes stop working. Until then your account works as usual.',
    masterNote: 'If your family still has students, the school first makes another relative its master.',
    action: 'Send request',
    done: 'Request sent to the school office',
  },
  withdraw: {
    title: 'Your request is in review',
    message: 'The school office has not answered yet. You can withdraw the request and keep your account.',
    action: 'Withdraw request',
    done: 'Request withdrawn',
  },
  list: {
    title: 'Deletion requests',
    requestedAt: 'Asked: {{date}}',
    decline: 'Decline',
    declineFor: 'Decline the request of {{name}}',
    deleteFor: 'Delete the account of {{name}}',
    empty: {
      title: 'No open requests',
      message: 'When someone asks in Settings to delete their account, you get a notification and it appears here.',
    },
  },
  complete: {
    title: 'Delete {{name}}?',
    message:
      'Their sign-in, name, contact details, photo, credential, tag and pickup codes are erased. The logs keep their entries with no name. This cannot be undone.',
    successor: 'Choose the new master relative',
    notRegistered: 'not registered yet',
    noCandidates: 'This family has students and no other active relative. Add one to the family first.',
    action: 'Delete for good',
    done: 'Account deleted',
  },
  decline: {
    title: 'Decline this request?',
    message: '{{name}} keeps their account and sees your reason.',
    mistake: 'Sent by mistake',
    visitOffice: 'Please visit the office first',
    action: 'Decline request',
    done: 'Request declined',
  },
};

import type { VisitReason } from '@/domain/visits/reasons';

export const visits = {
  title: 'Today’s visitors',
  add: 'Register a visitor',
  search: 'Search by name',
  until: 'until {{time}}',
  shareFailed: 'The pass could not be shared. The visitor can photograph this screen.',
  empty: { title: 'No visitors today', message: 'Register a visitor or supplier to give them a code for the gate.' },
  missing: { title: 'Visit not found', message: 'This link does not match a visit at this school.' },
  statuses: {
    expected: 'Not in yet',
    onCampus: 'On campus',
    overdue: 'Past end time',
    left: 'Left {{time}}',
    ended: 'Ended',
  },
  register: { entry: 'Register entry', exit: 'Register exit' },
  form: {
    title: 'New visit',
    kind: 'Type of visit',
    photo: 'Photo (recommended)',
    name: 'Full name',
    organization: 'Organization (optional)',
    host: 'Person or office they are visiting',
    purpose: 'Purpose',
    endTime: 'Ends today at',
    duration: 'Length of the visit',
    hours: '{{count}} h',
    submit: 'Create pass',
    done: 'Pass created. Register their entry when they come in.',
  },
  pass: {
    title: 'Visitor pass',
    status: 'Status',
    host: 'Visiting {{host}}',
    qr: 'Visitor pass QR code',
    validity:
      'Valid at {{school}} on {{date}} until {{time}}. Show it to enter and to leave. It does not allow collecting a student.',
    ended: 'This pass no longer works. It ended: {{time}}.',
  },
  end: {
    open: 'End this visit now',
    title: 'End this visit?',
    message: 'The code and QR stop letting {{name}} in. If they are inside, you can still register their exit.',
    confirm: 'End visit',
    done: 'Visit ended',
  },
  onCampus: {
    categories: { visitors: 'Visitors', staff: 'Staff', students: 'Students' },
    codeHolder: 'Pickup code',
    exitTitle: 'Has {{name}} left?',
    exitMessage: 'This records their exit now and takes them off the list. It releases no student.',
    empty: { title: 'No one here', message: 'People appear here from their entry until their exit.' },
  },
};

export const visitsReasons: Record<VisitReason, string> = {
  visitEndTimePassed: 'That end time has already passed. Choose a later time today.',
};

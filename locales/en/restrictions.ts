import type { RestrictionReason } from '@/domain/restrictions/reasons';

export const restrictions = {
  title: 'Pickup restrictions',
  sheetTitle: 'Restriction',
  add: 'Add a restriction',
  search: 'Search by person or student',
  privacy: 'Only admins and gate staff see restrictions. Families and the viewer never do.',
  empty: {
    title: 'No restrictions',
    message: 'Add one when a custody order or the school says that someone must not collect a student.',
  },
  mayNotCollect: 'May not collect',
  addedBy: 'Added by {{name}}',
  openAccount: 'Open their account',
  effects: { account: 'Credential refused', person: 'Staff check the photo' },
  form: {
    title: 'New restriction',
    students: 'Students to protect',
    kind: 'Who must not collect them?',
    kinds: { account: 'Has an account', person: 'No account' },
    account: 'Account',
    accountHint: 'The account is suspended as soon as you confirm.',
    successor: 'New master relative',
    successorHint: '{{name}} is the family’s master, so another relative takes that role.',
    noSuccessor: '{{name}} is the family’s only active relative. Add another one first, to become the master.',
    openFamily: 'Open the family',
    name: 'Full name',
    photo: 'Photo',
    photoHint: 'Gate staff recognize this person by it. Use a clear, recent one.',
    note: 'Note for gate staff (optional)',
    noteHint: 'For example, the order’s number and whom to call.',
    done: 'Restriction added',
  },
  confirm: {
    title: 'Restrict {{name}}?',
    message: '{{name}} must not collect {{students}}. A gate with no signal learns this when it reconnects.',
    suspension: 'Their account is suspended and signed out everywhere.',
    revocation: 'The family’s pickup codes, invitations and registration codes stop working.',
    transfer: '{{name}} becomes the master relative.',
    acknowledgement: 'Before every release, gate staff see the photo and confirm that this person is not there.',
    submit: 'Add restriction',
  },
  lift: {
    open: 'Lift this restriction',
    title: 'Lift the restriction?',
    messages: {
      account: '{{name}} stays suspended until you reactivate the account. Revoked codes do not come back.',
      person: 'Gate staff will no longer be warned about {{name}}.',
    },
    students: 'Lift it for',
    confirm: 'Lift restriction',
    done: 'Restriction lifted',
  },
};

export const restrictionsReasons: Record<RestrictionReason, string> = {
  restrictionOwnAccount: 'You cannot restrict your own account. Ask another admin.',
  restrictionNeedsSuccessor: 'This person is their family’s master. Choose the relative who takes that role.',
  restrictionLimitReached: 'A student can have up to {{limit}} restricted people. Lift one first.',
};

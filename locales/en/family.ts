import type { FamilyReason } from '@/domain/family/reasons';

export const family = {
  title: 'Family network',
  open: 'Open my family',
  relatives: 'Relatives',
  students: 'Students',
  you: 'you',
  master: 'Master',
  statuses: { pending: 'To confirm', suspended: 'Not active' },
  codeExpiry: 'Works once · Expires: {{date}}',
  shareFailed: 'Sharing did not open. Try again.',
  relative: {
    title: 'Relative',
    notifications: 'Notifications',
    notificationsFor: 'Notifications for {{name}}',
    notificationsHint: 'Entries, exits and school notices',
    notificationsOn: 'Notifications are on for {{name}}',
    notificationsOff: 'Notifications are off for {{name}}',
    lockedFields: 'Only the school can change their name, photo and ID.',
    delete: 'Delete relative',
  },
  pending: {
    title: '{{name}} used your key',
    checkPhoto: 'Check the photo before they can pick up',
    noPhoto: 'You can confirm once they add their photo',
    confirm: 'Confirm',
    confirmTitle: 'Is this {{name}}?',
    confirmMessage: 'The gate will hand your students to the person in this photo. Confirm only if you know them.',
    confirmAction: 'Yes, let them pick up',
    confirmed: '{{name}} can now pick up',
    decline: 'Decline',
  },
  delete: {
    title: 'Delete {{name}}?',
    message:
      'They can no longer pick up your students or see your family. Their credential and tag stop working, and the codes they created are revoked.',
    action: 'Delete',
    done: '{{name}} was deleted',
  },
  decline: {
    title: 'Decline {{name}}?',
    message: 'They will not join your family. They would need a new key to ask again.',
    action: 'Decline request',
    done: '{{name}} was declined',
  },
  unavailable: {
    relative: { title: 'Relative not found', message: 'This person is no longer in your family.' },
    student: { title: 'Student not found', message: 'This student is no longer linked to your family.' },
    code: { title: 'Code not found', message: 'This code does not belong to your family.' },
    records: {
      title: 'Only for the master relative',
      message: 'Ask the master relative of your family to see or change this information.',
    },
    invitation: { title: 'Ask your master relative', message: 'Only they can invite someone to the family.' },
    authorization: {
      title: 'Ask your master relative',
      message: 'At this school, only they can create an authorization.',
    },
  },
  invite: {
    action: 'Invite',
    title: 'Invite a relative',
    rowHint: 'A partner, a grandparent, anyone who picks up often',
    keyLabel: 'Invitation key',
    create: 'Create a key',
    createAnother: 'Create a key for someone else',
    message:
      'Join our family on Bellgate for pickups at {{school}}. Open the app, tap “I have an invitation key” and enter {{key}}. The key works once and expires {{date}}.',
    cancel: {
      open: 'Cancel this key',
      title: 'Cancel key {{key}}?',
      message: 'No one will be able to join with it.',
      action: 'Cancel key',
      done: 'Key cancelled',
    },
    howItWorks: 'How it works',
    steps: {
      share: { title: 'Send the key', message: 'It works for one person, for 24 hours.' },
      join: { title: 'They join in the app', message: 'They tap “I have an invitation key” and add a photo.' },
      confirm: { title: 'You confirm them', message: 'Until then, they see nothing and cannot pick up.' },
    },
  },
  link: {
    title: 'Link a student',
    rowHint: 'With a link code from the school',
    explanation: 'The school office gives you one code for each student who is not in your family yet.',
    hint: '8 letters and numbers',
    submit: 'Link student',
    done: 'Student linked',
    askMaster: 'Your family’s master relative can link a student with a code from the school.',
  },
  linkCode: {
    label: 'Link code',
    issue: 'Issue a link code',
    create: 'Create the code',
    explanation:
      'The family that enters this code can pick up {{name}}. Give it only to their master relative, who enters it under “Link a student”.',
    replaces: 'A new code replaces any earlier one.',
    shownOnce: 'This code is shown only once.',
    message:
      '{{school}}: to add {{name}} to your family in Bellgate, open Family, tap “Link a student” and enter {{code}}.',
  },
  student: {
    title: 'Student',
    history: 'Entries and exits',
    historyToday: 'Today’s entries and exits',
    leavesWithAdult: 'Leaves with an adult',
    schoolTakesPhoto: 'The school takes {{name}}’s photo.',
    addPhoto: 'With a photo, gate staff can recognize {{name}}.',
    emptyHistory: { title: 'No entries or exits yet', message: 'They appear as the gate registers them.' },
  },
};

export const familyReasons: Record<FamilyReason, string> = {
  masterNotDeletable: 'The master relative cannot be deleted. Ask the school to give the role to someone else first.',
  relativeNotPending: 'This person is no longer waiting for your confirmation.',
  relativePhotoChanged: 'Their photo has changed. Check it again before you confirm.',
  successorNotEligible: 'The new master must be another active relative of this family.',
  linkCodeInvalid: 'Code not valid. Check it, or ask the school for a new one.',
  studentAlreadyLinked: 'This student already belongs to a family.',
  linkedStudentLimitReached: 'Your family cannot have more students. Ask the school office.',
};

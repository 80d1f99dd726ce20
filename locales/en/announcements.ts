export const announcements = {
  detailTitle: 'Announcement',
  add: 'New announcement',
  edit: 'Edit announcement',
  unread: 'New',
  editedAt: 'Edited: {{time}}',
  missing: 'The school withdrew this announcement.',
  empty: { title: 'No announcements yet', message: 'News from the school appears here, newest first.' },
  form: {
    title: 'Title',
    body: 'Message',
    audience: 'Families and staff are notified as soon as you publish.',
    notifyAgain: 'Notify everyone again',
    notifyAgainHint: 'Leave it off for a small correction',
    publish: 'Publish',
    published: 'Announcement published',
  },
  withdraw: {
    title: 'Withdraw this announcement?',
    message: '“{{title}}” and its notifications are deleted for everyone. Some people may have read it already.',
    action: 'Withdraw announcement',
    done: 'Announcement withdrawn',
  },
};

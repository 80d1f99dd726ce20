export const notifications = {
  title: 'Notifications',
  open: 'Notifications, {{count}} unread',
  unread: 'New',
  markAllRead: 'Mark all as read',
  channelName: 'School notices',
  empty: { title: 'Nothing new', message: 'Entries, pickups and news from the school will appear here.' },
};

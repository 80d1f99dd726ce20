export const notifications = {
  title: 'Notifications',
  open: 'Notifications, {{count}} unread',
  unread: 'New',
  markAllRead: 'Mark all as read',
  channelName: 'School notices',
  denied: { title: 'Notifications are off', message: 'Turn them on in your phone’s settings.' },
  empty: { title: 'Nothing new', message: 'Entries, pickups and news from the school will appear here.' },
};

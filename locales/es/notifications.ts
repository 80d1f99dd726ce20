import type * as en from '@/locales/en/notifications';

export const notifications: typeof en.notifications = {
  title: 'Notificaciones',
  open: 'Notificaciones, {{count}} sin leer',
  unread: 'Nueva',
  markAllRead: 'Marcar todas como leídas',
  channelName: 'Avisos de la escuela',
  denied: { title: 'Notificaciones desactivadas', message: 'Actívalas en los ajustes del teléfono.' },
  empty: { title: 'Sin novedades', message: 'Aquí verás las entradas, las entregas y los avisos de la escuela.' },
};

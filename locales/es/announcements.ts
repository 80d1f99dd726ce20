import type * as en from '@/locales/en/announcements';

export const announcements: typeof en.announcements = {
  detailTitle: 'Comunicado',
  add: 'Nuevo comunicado',
  edit: 'Editar comunicado',
  unread: 'Nuevo',
  editedAt: 'Editado: {{time}}',
  missing: 'La escuela retiró este comunicado.',
  empty: {
    title: 'Aún no hay comunicados',
    message: 'Aquí verás las noticias de la escuela, de la más reciente a la más antigua.',
  },
  form: {
    title: 'Título',
    body: 'Mensaje',
    audience: 'Las familias y el personal reciben una notificación en cuanto publicas.',
    notifyAgain: 'Notificar de nuevo a todos',
    notifyAgainHint: 'Déjalo apagado si es una corrección menor',
    publish: 'Publicar',
    published: 'Comunicado publicado',
  },
  withdraw: {
    title: '¿Retirar este comunicado?',
    message: '“{{title}}” y sus notificaciones se borran para todos. Puede que algunas personas ya lo hayan leído.',
    action: 'Retirar comunicado',
    done: 'Comunicado retirado',
  },
};

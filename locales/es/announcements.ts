import type * as en from '@/locales/en/announcements';

export const announcements: typeof en.announcements = {
  detailTitle: 'Aviso',
  add: 'Nuevo aviso',
  edit: 'Editar aviso',
  unread: 'Nuevo',
  editedAt: 'Editado: {{time}}',
  missing: 'La escuela retiró este aviso.',
  empty: {
    title: 'Aún no hay avisos',
    message: 'Aquí verás las noticias de la escuela, de la más reciente a la más antigua.',
  },
  form: {
    title: 'Título',
    body: 'Mensaje',
    audience: 'Las familias y el personal reciben una notificación en cuanto publicas.',
    notifyAgain: 'Notificar de nuevo a todos',
    notifyAgainHint: 'Déjalo apagado si es una corrección menor',
    publish: 'Publicar',
    published: 'Aviso publicado',
  },
  withdraw: {
    title: '¿Retirar este aviso?',
    message: '“{{title}}” y sus notificaciones se borran para todos. Puede que algunas personas ya lo hayan leído.',
    action: 'Retirar aviso',
    done: 'Aviso retirado',
  },
};

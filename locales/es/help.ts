import type * as en from '@/locales/en/help';

export const help: typeof en.help = {
  tutorials: 'Videotutoriales',
  guides: 'Guías rápidas',
  openScreen: 'Llévame ahí',
  opensInBrowser: 'Se abre en tu navegador',
  openFailed: 'No se pudo abrir el video en este teléfono.',
  add: 'Agregar un video',
  edit: 'Editar video',
  empty: {
    title: 'Aún no hay videos',
    message: 'Las guías de abajo explican lo básico.',
    admin: 'Agrega enlaces a los tutoriales de tu escuela.',
  },
  form: {
    title: 'Título',
    url: 'Enlace al video',
    urlHint: 'Pega un enlace que empiece con https://',
    roles: 'Para quién es',
    everyone: 'Todos',
    saved: 'Video guardado',
  },
  delete: {
    title: '¿Quitar este video?',
    message: '“{{title}}” desaparece de Ayuda para todos.',
    action: 'Quitar video',
    done: 'Se quitó el video',
  },
};

export const helpReasons: typeof en.helpReasons = {
  tutorialLimitReached: 'Ayuda admite hasta {{limit}} videos. Quita uno primero.',
};

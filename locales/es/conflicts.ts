import type * as en from '@/locales/en/conflicts';

export const conflicts: typeof en.conflicts = {
  title: 'Conflictos',
  filter: 'Mostrar',
  statuses: { open: 'Abiertos', resolved: 'Resueltos' },
  intro: 'Estos alumnos salieron por una puerta sin señal y los registros no coinciden. Confirma dónde está cada uno.',
  receivers: {
    relative: 'Salió con {{name}}',
    authorization: 'Salió con {{name}}',
    alone: 'Salió sin acompañante',
    route: 'Salió en {{name}}',
  },
  releasedBy: 'Entregó {{name}}',
  resolvedBy: 'Resolvió {{name}} · {{time}}',
  resolve: 'Resolver',
  resolveLabel: 'Resolver el conflicto de {{name}}',
  resolveTitle: 'Resolver este conflicto',
  resolveMessage: 'Escribe cómo confirmaste que {{name}} está bien. La nota queda en el registro.',
  suggestions: { family: 'La familia confirmó la entrega', duplicate: 'Dos puertas registraron la salida' },
  confirm: 'Marcar como resuelto',
  resolved: 'Conflicto resuelto',
  empty: {
    open: {
      title: 'No hay conflictos abiertos',
      message: 'Aquí aparecerá cualquier salida sin señal que no coincida con los registros.',
    },
    resolved: {
      title: 'Aún no hay resueltos',
      message: 'Los conflictos pasan aquí con su nota cuando los resuelves.',
    },
  },
  causes: {
    duplicate: 'Ya había otra salida registrada para este alumno.',
    restricted: 'La escuela había restringido a esta persona.',
    unauthorized: 'Esta persona ya no podía recoger al alumno.',
    credential: 'La credencial se había reemplazado o no era válida.',
    validation: 'El alumno necesitaba la validación del titular para salir sin acompañante.',
    route: 'El alumno ya no iba en esta ruta.',
    cancelled: 'La entrega se había cancelado.',
    alert: 'La puerta no había visto una alerta nueva sobre este alumno.',
    withdrawn: 'El alumno ya no estaba inscrito.',
    clock: 'El teléfono de la puerta tenía mal la hora.',
    other: 'Los registros de la escuela no permitían esta salida.',
  },
};

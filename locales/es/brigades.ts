import type * as en from '@/locales/en/brigades';

export const brigades: typeof en.brigades = {
  add: 'Nueva brigada',
  edit: 'Editar brigada',
  you: 'Tú',
  memberCount_one: '{{count}} persona',
  memberCount_other: '{{count}} personas',
  empty: {
    title: 'No hay nadie asignado',
    message: 'Las brigadas son turnos semanales de apoyo en la escuela. Usa las flechas para ver otras semanas.',
  },
  nextTurn: {
    title: 'Tu próximo turno',
    open: 'Muestra esa semana',
    none: 'No tienes turnos de brigada próximos.',
    unavailable: 'No se pudo cargar tu próximo turno.',
  },
  weeks: {
    last: 'Semana pasada',
    current: 'Esta semana',
    next: 'Próxima semana',
    numbered: 'Semana {{number}}',
    startPattern: 'D MMM',
    showPrevious: 'Ver la semana anterior',
    showNext: 'Ver la semana siguiente',
    showCurrent: 'Ver esta semana',
  },
  form: {
    task: 'Tarea',
    taskHint: 'Por ejemplo, “Cruce peatonal en la mañana”',
    week: 'Semana',
    people: 'Personas',
    peopleHint: 'Toda la escuela ve sus nombres',
    instructions: 'Indicaciones (opcional)',
    saved: 'Brigada guardada',
  },
  delete: {
    title: '¿Eliminar esta brigada?',
    message: '“{{task}}” se quita de su semana y se avisa a sus integrantes.',
    action: 'Eliminar brigada',
    done: 'Brigada eliminada',
  },
};

export const brigadesReasons: typeof en.brigadesReasons = {
  brigadeWeekPast: 'Esa semana ya terminó, así que sus brigadas no se pueden cambiar.',
  brigadeWeekFull: 'Una semana admite hasta {{limit}} brigadas.',
  brigadeMemberInactive: 'Una de las personas que elegiste ya no está activa. Quítala y guarda de nuevo.',
};

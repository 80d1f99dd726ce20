import type { BrigadesReason } from '@/domain/brigades/reasons';

export const brigades = {
  add: 'New brigade',
  edit: 'Edit brigade',
  you: 'You',
  memberCount_one: '{{count}} person',
  memberCount_other: '{{count}} people',
  empty: {
    title: 'No one is assigned',
    message: 'Brigades are weekly turns helping at school. Use the arrows to see other weeks.',
  },
  nextTurn: {
    title: 'Your next turn',
    open: 'Shows that week',
    none: 'You have no brigade turn coming up.',
    unavailable: 'Your next turn did not load.',
  },
  weeks: {
    last: 'Last week',
    current: 'This week',
    next: 'Next week',
    numbered: 'Week {{number}}',
    startPattern: 'MMM D',
    showPrevious: 'Show the week before',
    showNext: 'Show the week after',
    showCurrent: 'Show this week',
  },
  form: {
    task: 'Task',
    taskHint: 'For example, “Morning crosswalk”',
    week: 'Week',
    people: 'People',
    peopleHint: 'The whole school sees their names',
    instructions: 'Instructions (optional)',
    saved: 'Brigade saved',
  },
  delete: {
    title: 'Delete this brigade?',
    message: '“{{task}}” is removed from its week, and its members are told.',
    action: 'Delete brigade',
    done: 'Brigade deleted',
  },
};

export const brigadesReasons: Record<BrigadesReason, string> = {
  brigadeWeekPast: 'That week is over, so its brigades cannot change.',
  brigadeWeekFull: 'A week holds up to {{limit}} brigades.',
  brigadeMemberInactive: 'Someone you chose is no longer active. Remove them and save again.',
};

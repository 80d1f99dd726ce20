import type * as en from '@/locales/en/school-life';

export const schoolLife: typeof en.schoolLife = {
  editNamed: 'Editar {{name}}',
  alreadyRegistered: 'Ya registrado',
};

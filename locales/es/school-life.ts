import type * as en from '@/locales/en/school-life';

export const schoolLife: typeof en.schoolLife = {
  missing: 'Ya no está disponible',
  goBack: 'Regresar',
  editNamed: 'Editar {{name}}',
  alreadyRegistered: 'Ya registrado',
};

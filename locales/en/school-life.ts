export const schoolLife = {
  editNamed: 'Edit {{name}}',
  alreadyRegistered: 'Already registered',
};

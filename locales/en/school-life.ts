export const schoolLife = {
  missing: 'No longer available',
  goBack: 'Go back',
  editNamed: 'Edit {{name}}',
  alreadyRegistered: 'Already registered',
};

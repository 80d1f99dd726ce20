import type * as en from '@/locales/en/records';

export const records: typeof en.records = {
  title: 'Expediente familiar',
  savedAt: 'Última actualización: {{date}}',
  medical: {
    title: 'Ficha médica',
    privacy:
      'La administración puede leerla. El personal abre la sección de un alumno cuando la necesita, y queda registrado.',
    accessLogged: 'El registro de actividad de la escuela indica que abriste esta ficha.',
    emergencyPhone: 'Teléfono de emergencia',
    emergencyPhoneHint: 'El primer número al que llama la escuela.',
    bloodType: 'Tipo de sangre',
    unknownBloodType: 'No se sabe',
    allergies: 'Alergias',
    allergiesPlaceholder: 'Alimentos, medicinas, picaduras…',
    conditions: 'Padecimientos y medicamentos',
    conditionsPlaceholder: 'Qué debe saber la escuela y qué hacer',
    noEmergencyPhone: 'Sin teléfono de emergencia',
    noneReported: 'Nada reportado',
    noSection: 'La familia no ha llenado esta sección.',
    saved: 'Ficha médica guardada',
  },
  address: {
    title: 'Domicilio',
    privacy: 'Solo tú y la administración de la escuela pueden ver tu domicilio.',
    street: 'Calle, número y colonia',
    city: 'Ciudad',
    zip: 'Código postal',
    none: 'Sin domicilio registrado',
    saved: 'Domicilio guardado',
  },
};

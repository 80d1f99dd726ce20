import type * as en from '@/locales/en/credential';

export const credential: typeof en.credential = {
  id: 'ID {{id}}',
  qrLabel: 'Código QR de la credencial',
  countdown: 'Cambia en {{seconds}} s · funciona sin señal',
  lockedFields: 'Solo la escuela puede cambiar tu nombre, foto e ID.',
  noToken: {
    title: 'No hay código por ahora',
    message: 'Conéctate para obtener otro. Mientras tanto, el personal puede buscarte por nombre y revisar tu foto.',
  },
  phone: {
    label: 'Teléfono',
    none: 'Sin teléfono',
    edit: 'Editar teléfono',
    hint: 'El personal de puerta llama a este número cuando necesita una respuesta.',
    saved: 'Teléfono guardado',
  },
  tag: { label: 'Etiqueta NFC', none: 'Sin etiqueta asignada' },
};

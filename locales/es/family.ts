import type * as en from '@/locales/en/family';

export const family: typeof en.family = {
  title: 'Red familiar',
  open: 'Ver mi familia',
  relatives: 'Familiares',
  students: 'Alumnos',
  you: 'tú',
  master: 'Titular',
  statuses: { pending: 'Por confirmar', suspended: 'Sin acceso' },
  codeExpiry: 'Un solo uso · Vence: {{date}}',
  shareFailed: 'No se pudo compartir. Inténtalo de nuevo.',
  relative: {
    title: 'Familiar',
    notifications: 'Notificaciones',
    notificationsFor: 'Notificaciones de {{name}}',
    notificationsHint: 'Entradas, salidas y avisos de la escuela',
    notificationsOn: '{{name}} recibirá notificaciones',
    notificationsOff: '{{name}} ya no recibirá notificaciones',
    lockedFields: 'Solo la escuela puede cambiar su nombre, foto e ID.',
    delete: 'Eliminar familiar',
  },
  pending: {
    title: '{{name}} usó tu clave',
    checkPhoto: 'Revisa su foto para que pueda recoger',
    noPhoto: 'Podrás confirmar cuando agregue su foto',
    confirm: 'Confirmar',
    confirmTitle: '¿Es {{name}}?',
    confirmMessage: 'En la puerta entregarán a tus alumnos a la persona de esta foto. Confirma solo si la conoces.',
    confirmAction: 'Sí, puede recoger',
    confirmed: '{{name}} ya puede recoger',
    decline: 'Rechazar',
  },
  delete: {
    title: '¿Eliminar a {{name}}?',
    message:
      'Ya no podrá recoger a tus alumnos ni ver a tu familia. Su credencial y su etiqueta NFC dejarán de funcionar, y se revocarán los códigos que creó.',
    action: 'Eliminar',
    done: 'Eliminaste a {{name}}',
  },
  decline: {
    title: '¿Rechazar a {{name}}?',
    message: 'No se unirá a tu familia. Necesitará otra clave para volver a pedirlo.',
    action: 'Rechazar solicitud',
    done: 'Rechazaste a {{name}}',
  },
  unavailable: {
    relative: { title: 'No encontramos al familiar', message: 'Esta persona ya no está en tu familia.' },
    student: { title: 'No encontramos al alumno', message: 'Este alumno ya no está vinculado a tu familia.' },
    code: { title: 'No encontramos el código', message: 'Este código no es de tu familia.' },
    records: {
      title: 'Solo para el familiar titular',
      message: 'Pide al familiar titular que consulte o cambie esta información.',
    },
    invitation: {
      title: 'Pídeselo al familiar titular',
      message: 'Solo esa persona puede invitar a alguien a la familia.',
    },
    authorization: {
      title: 'Pídeselo al familiar titular',
      message: 'En esta escuela, solo esa persona puede crear autorizaciones.',
    },
  },
  invite: {
    action: 'Invitar',
    title: 'Invitar a un familiar',
    rowHint: 'Tu pareja, los abuelos o quien recoja seguido',
    keyLabel: 'Clave de invitación',
    create: 'Crear una clave',
    createAnother: 'Crear otra clave',
    message:
      'Únete a nuestra familia en Bellgate para recoger en {{school}}. Abre la app, toca “Tengo una clave de invitación” y escribe {{key}}. La clave sirve una vez y vence el {{date}}.',
    cancel: {
      open: 'Cancelar esta clave',
      title: '¿Cancelar la clave {{key}}?',
      message: 'Nadie podrá unirse con ella.',
      action: 'Cancelar clave',
      done: 'Clave cancelada',
    },
    howItWorks: 'Cómo funciona',
    steps: {
      share: { title: 'Envía la clave', message: 'Sirve para una persona durante 24 horas.' },
      join: { title: 'Se une desde la app', message: 'Toca “Tengo una clave de invitación” y agrega su foto.' },
      confirm: { title: 'Tú confirmas', message: 'Mientras tanto, no ve nada ni puede recoger.' },
    },
  },
  link: {
    title: 'Vincular a un alumno',
    rowHint: 'Con un código de vinculación de la escuela',
    explanation: 'La escuela te da un código por cada alumno que aún no está en tu familia.',
    hint: '8 letras y números',
    submit: 'Vincular alumno',
    done: 'Alumno vinculado',
    askMaster: 'El familiar titular puede vincular a un alumno con un código de la escuela.',
  },
  linkCode: {
    label: 'Código de vinculación',
    issue: 'Emitir código de vinculación',
    create: 'Crear el código',
    explanation:
      'La familia que escriba este código podrá recoger a {{name}}. Dáselo solo a su familiar titular, quien lo escribe en “Vincular a un alumno”.',
    replaces: 'Un código nuevo reemplaza al anterior.',
    shownOnce: 'Este código se muestra una sola vez.',
    message:
      '{{school}}: para agregar a {{name}} a tu familia en Bellgate, abre Familia, toca “Vincular a un alumno” y escribe {{code}}.',
  },
  student: {
    title: 'Alumno',
    history: 'Entradas y salidas',
    historyToday: 'Entradas y salidas de hoy',
    leavesWithAdult: 'Sale con un adulto',
    schoolTakesPhoto: 'La escuela toma la foto de {{name}}.',
    addPhoto: 'Con una foto, el personal de puerta podrá reconocer a {{name}}.',
    emptyHistory: {
      title: 'Aún no hay entradas ni salidas',
      message: 'Aparecerán aquí en cuanto la puerta las registre.',
    },
  },
};

export const familyReasons: typeof en.familyReasons = {
  masterNotDeletable: 'No se puede eliminar al familiar titular. Pide a la escuela que primero nombre a otra persona.',
  relativeNotPending: 'Esta persona ya no espera tu confirmación.',
  relativePhotoChanged: 'Su foto cambió. Revísala de nuevo antes de confirmar.',
  successorNotEligible: 'El nuevo titular debe ser otro familiar activo de esta familia.',
  linkCodeInvalid: 'Código no válido. Revísalo o pide otro a la escuela.',
  studentAlreadyLinked: 'Este alumno ya pertenece a una familia.',
  linkedStudentLimitReached: 'Tu familia no puede tener más alumnos. Consulta a la escuela.',
};

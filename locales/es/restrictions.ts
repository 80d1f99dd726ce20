import type * as en from '@/locales/en/restrictions';

export const restrictions: typeof en.restrictions = {
  title: 'Restricciones de entrega',
  sheetTitle: 'Restricción',
  add: 'Agregar una restricción',
  search: 'Busca por persona o alumno',
  privacy: 'Solo la dirección y el personal de puerta ven las restricciones. Las familias y el visor, nunca.',
  empty: {
    title: 'No hay restricciones',
    message: 'Agrega una cuando una orden de custodia o la escuela indique que alguien no debe recoger a un alumno.',
  },
  mayNotCollect: 'No puede recoger a',
  addedBy: 'La agregó {{name}}',
  openAccount: 'Abrir su cuenta',
  effects: { account: 'Credencial rechazada', person: 'Se revisa por foto' },
  form: {
    title: 'Nueva restricción',
    students: 'Alumnos que se protegen',
    kind: '¿Quién no debe recogerlos?',
    kinds: { account: 'Tiene cuenta', person: 'Sin cuenta' },
    account: 'Cuenta',
    accountHint: 'La cuenta se suspende en cuanto confirmes.',
    successor: 'Nuevo titular',
    successorHint: '{{name}} es titular de la familia, así que otro familiar toma ese papel.',
    noSuccessor: 'La familia de {{name}} no tiene otro familiar activo. Agrega uno primero, para que sea el titular.',
    openFamily: 'Abrir la familia',
    name: 'Nombre completo',
    photo: 'Foto',
    photoHint: 'Con ella el personal de puerta reconoce a esta persona. Usa una clara y reciente.',
    note: 'Nota para el personal de puerta (opcional)',
    noteHint: 'Por ejemplo, el número de la orden y a quién llamar.',
    done: 'Restricción agregada',
  },
  confirm: {
    title: '¿Restringir a {{name}}?',
    message: '{{name}} no debe recoger a {{students}}. Una puerta sin señal lo sabrá cuando se reconecte.',
    suspension: 'Su cuenta se suspende y se cierran todas sus sesiones.',
    revocation: 'Dejan de funcionar los códigos de entrega, las invitaciones y los códigos de registro de la familia.',
    transfer: '{{name}} pasa a ser titular.',
    acknowledgement: 'Antes de cada entrega, el personal ve la foto y confirma que esta persona no está ahí.',
    submit: 'Agregar restricción',
  },
  lift: {
    open: 'Levantar esta restricción',
    title: '¿Levantar la restricción?',
    messages: {
      account: 'La cuenta de {{name}} sigue suspendida hasta que la reactives. Los códigos revocados no se recuperan.',
      person: 'El personal de puerta ya no verá la alerta sobre {{name}}.',
    },
    students: 'Levantarla para',
    confirm: 'Levantar restricción',
    done: 'Restricción levantada',
  },
};

export const restrictionsReasons: typeof en.restrictionsReasons = {
  restrictionOwnAccount: 'No puedes restringir tu propia cuenta. Pídeselo a otro administrador.',
  restrictionNeedsSuccessor: 'Esta persona es titular de su familia. Elige al familiar que tomará ese papel.',
  restrictionLimitReached: 'Un alumno puede tener hasta {{limit}} personas restringidas. Levanta una primero.',
};

import type * as en from '@/locales/en/visits';

export const visits: typeof en.visits = {
  title: 'Visitantes de hoy',
  add: 'Registrar visitante',
  search: 'Busca por nombre',
  until: 'vence {{time}}',
  shareFailed: 'No se pudo compartir el pase. El visitante puede fotografiar esta pantalla.',
  empty: {
    title: 'Hoy no hay visitantes',
    message: 'Registra a un visitante o proveedor para darle un código de acceso.',
  },
  missing: { title: 'No se encontró la visita', message: 'Este enlace no corresponde a una visita de esta escuela.' },
  statuses: {
    expected: 'Aún no entra',
    onCampus: 'Adentro',
    overdue: 'Tiempo excedido',
    left: 'Salió {{time}}',
    ended: 'Terminó',
  },
  register: { entry: 'Registrar entrada', exit: 'Registrar salida' },
  form: {
    title: 'Nueva visita',
    kind: 'Tipo de visita',
    photo: 'Foto (recomendada)',
    name: 'Nombre completo',
    organization: 'Empresa o institución (opcional)',
    host: 'Persona u oficina que visita',
    purpose: 'Motivo',
    endTime: 'Termina hoy a las',
    duration: 'Duración de la visita',
    hours: '{{count}} h',
    submit: 'Crear pase',
    done: 'Pase creado. Registra su entrada cuando pase.',
  },
  pass: {
    title: 'Pase de visitante',
    status: 'Estado',
    host: 'Visita a {{host}}',
    qr: 'Código QR del pase de visitante',
    validity:
      'Válido en {{school}} el {{date}} hasta las {{time}}. Se muestra al entrar y al salir. No sirve para recoger alumnos.',
    ended: 'Este pase ya no funciona. Terminó: {{time}}.',
  },
  end: {
    open: 'Terminar esta visita ahora',
    title: '¿Terminar esta visita?',
    message:
      '{{name}} ya no podrá entrar con el código ni con el QR. Si sigue adentro, aún puedes registrar su salida.',
    confirm: 'Terminar visita',
    done: 'Visita terminada',
  },
  onCampus: {
    categories: { visitors: 'Visitantes', staff: 'Personal', students: 'Alumnos' },
    codeHolder: 'Código de entrega',
    exitTitle: '¿Ya salió {{name}}?',
    exitMessage: 'Se registra su salida ahora y deja de aparecer en la lista. No se entrega a ningún alumno.',
    empty: { title: 'No hay nadie', message: 'Las personas aparecen aquí desde su entrada hasta su salida.' },
  },
};

export const visitsReasons: typeof en.visitsReasons = {
  visitEndTimePassed: 'Esa hora ya pasó. Elige una hora más tarde de hoy.',
};

import type * as en from '@/locales/en/printing';

export const printing: typeof en.printing = {
  printAgain: 'Imprimir de nuevo',
  preparing: 'Preparando las páginas',
  overLimit: 'Se pueden imprimir hasta {{limit}} a la vez. Filtra por grupo para imprimirlas por partes.',
  letters: {
    tab: 'Cartas',
    title: 'Cartas de registro',
    print_one: 'Imprimir {{count}} carta',
    print_other: 'Imprimir {{count}} cartas',
    confirm_one: 'Generar código e imprimir',
    confirm_other: 'Generar códigos e imprimir',
    explanation: 'Cada carta trae un código personal para registrarse en la app. Entrégala en mano o en sobre cerrado.',
    warning_one:
      'Al imprimir se genera un código nuevo. Las cartas o códigos anteriores de esta persona dejan de servir.',
    warning_other:
      'Al imprimir se generan códigos nuevos. Las cartas o códigos anteriores de estas personas dejan de servir.',
    ready: 'Listo. Revisa la impresión antes de cerrar: los códigos no se pueden volver a mostrar.',
    skipped_one: '{{count}} persona ya se registró y no recibe carta.',
    skipped_other: '{{count}} personas ya se registraron y no reciben carta.',
    scopes: { everyone: 'Toda la escuela', masters: 'Familiares titulares', employees: 'Personal y proveedores' },
    groupScope: 'Familias de {{name}}',
    empty: {
      title: 'No hay cartas por imprimir',
      message: 'Aquí no falta nadie por registrarse. Agrega personas o importa la lista para imprimir las suyas.',
    },
  },
  cards: {
    tab: 'Tarjetas de alumno',
    title: 'Tarjetas de alumno',
    print_one: 'Imprimir {{count}} tarjeta',
    print_other: 'Imprimir {{count}} tarjetas',
    confirm_one: 'Imprimir la tarjeta',
    confirm_other: 'Imprimir las tarjetas',
    explanation:
      'La tarjeta identifica al alumno en la puerta durante un año y no autoriza a nadie a recogerlo. Las tarjetas anteriores siguen sirviendo.',
    ready: 'Listo. Imprime en tamaño real y recorta por el borde.',
    empty: {
      title: 'No hay tarjetas por imprimir',
      message: 'Aquí no hay alumnos. Agrégalos o importa la lista primero.',
    },
  },
  letter: {
    subject: 'Tu cuenta de Bellgate',
    greeting: 'Hola, {{name}}:',
    familyIntroduction:
      'Nuestra escuela usa la app Bellgate para que cada niño se vaya a casa con la persona correcta. Regístrate para obtener la credencial que mostrarás en la puerta al recoger a {{students}}.',
    introduction:
      'Nuestra escuela usa la app Bellgate para controlar quién entra y quién recoge a cada niño. Regístrate para obtener tu cuenta y tu credencial.',
    code: 'Tu código de registro',
    steps: {
      install: { title: 'Instala Bellgate', body: 'Descarga la app en tu teléfono desde App Store o Google Play.' },
      register: {
        title: 'Regístrate con tu código',
        body: 'Abre la app, toca “$t(signUp.register.link)”, escribe el código de arriba y crea tu contraseña.',
      },
      photo: {
        title: 'Revisa tu credencial',
        body: 'Agrega tu foto si la app te la pide. La credencial funciona aunque no tengas señal.',
      },
    },
    keepTitle: 'Guarda esta carta en un lugar seguro.',
    keepBody:
      'El código es solo para ti y también sirve para recuperar tu cuenta si olvidas tu contraseña. Si lo pierdes, avisa de inmediato a la oficina de la escuela.',
  },
  card: { group: 'Grupo', purpose: 'No autoriza a recoger al alumno.', validUntil: 'Vence: {{date}}' },
};

export const printingReasons: typeof en.printingReasons = {
  nothingToPrint: 'No hay nada que imprimir: las personas que elegiste ya se registraron o ya no están activas.',
  printerUnavailable: 'No se pudo imprimir. Revisa que este dispositivo pueda imprimir y vuelve a intentarlo.',
};

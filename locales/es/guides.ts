import type * as en from '@/locales/en/guides';

export const guides: typeof en.guides = {
  pickup: {
    title: 'Recoge a tus alumnos',
    steps: [
      'Al llegar a la escuela, toca “Solicitar entrega” en Inicio.',
      'Elige a quién recoges y toca “Ya llegué”.',
      'El personal revisa tu foto. Después, Inicio te dice a qué isla ir.',
      'Si no tienes señal, muestra tu credencial en la puerta.',
    ],
  },
  authorization: {
    title: 'Autoriza a alguien por una vez',
    steps: [
      'Abre Familia y toca “Autorización temporal”.',
      'Elige a los alumnos, agrega el nombre y la foto de la persona e indica la vigencia.',
      'Toca “Crear código” y compártelo. La persona muestra el QR o dice el código, sin app.',
      'Si cambian los planes, ábrelo en Códigos y toca “Revocar código”.',
    ],
  },
  invitation: {
    title: 'Agrega a un familiar',
    steps: [
      'Abre Familia, toca “Invitar” y envíale la clave. Sirve una vez, durante 24 horas.',
      'Tu familiar abre Bellgate, toca “Tengo una clave de invitación” y agrega su foto.',
      'Revisa su foto en Familia y toca “Confirmar”. Hasta entonces no puede recoger a nadie.',
    ],
  },
  exitValidation: {
    title: 'Responde una solicitud de salida',
    steps: [
      'Si tu alumno necesita tu permiso para salir sin un adulto, la puerta te envía una notificación.',
      'Ábrela y toca “Aprobar esta salida” o “Rechazar”. El permiso vale para una salida ese día.',
      'Tu alumno se queda en la escuela hasta que respondas. También pueden llamarte.',
    ],
  },
  documents: {
    title: 'Acepta o firma un documento',
    steps: [
      'Abre Documentos, elige uno pendiente y léelo.',
      'Toca “Enviarme el código” y escribe los 6 dígitos que llegan a tus notificaciones.',
      'Firma con el dedo si te lo pide y acepta. Se guarda en Atendidos.',
    ],
  },
  justification: {
    title: 'Justifica una falta',
    steps: [
      'Abre Asistencia y elige el aviso.',
      'Agrega una foto o un PDF de hasta 10 MB.',
      'Toca “Enviar justificante”.',
    ],
  },
  busPass: {
    title: 'Usa el transporte escolar',
    steps: [
      'Abre Transporte para ver la ruta y la parada de tu alumno. La escuela las asigna.',
      'Toca “Pase de abordar” y luego “Imprimir el pase”, para que tu alumno lo lleve.',
      'El personal lo escanea en el autobús. Desde ese momento, nadie puede recogerlo en la puerta.',
    ],
  },
  schoolSetup: {
    title: 'Configura tu escuela',
    steps: [
      'Abre “Importar lista” y elige un archivo CSV. Revisas todo antes de guardarlo.',
      'Desde Inicio, agrega tus Islas y Horarios de salida, y revisa las Políticas.',
      'Agrega al personal de la puerta y del visor en Personas.',
      'Imprime las cartas de registro en “Cartas y tarjetas” y entrégalas en persona.',
    ],
  },
  restriction: {
    title: 'Aplica una orden de custodia',
    steps: [
      'Abre Restricciones y agrega una para el alumno.',
      'Si la persona tiene cuenta, elígela. Se suspende y se revocan los códigos de la familia.',
      'Si no, agrega su nombre y su foto. El personal debe revisar esa alerta antes de cada salida.',
    ],
  },
  routes: {
    title: 'Crea una ruta de autobús',
    steps: [
      'Abre Rutas, toca “Nueva ruta” y agrega cada parada con su hora.',
      'Toca “Asignar alumnos” y elige una parada. Cada familia recibe un pase de abordar.',
      'Si se pierde un pase, toca al alumno y luego “Reponer el pase”.',
    ],
  },
  handover: {
    title: 'Entrega a un alumno',
    steps: [
      'En Escanear, lee el QR o el NFC del adulto, escribe su código o toca “Buscar por nombre”.',
      'Compara la foto con la persona. Ámbar indica que no es familiar. En rojo, no entregues a nadie.',
      'Toca “Agregar al carrusel”, o “Salida” si los alumnos ya están contigo.',
      'En Carrusel, toca “Entregar” cuando el alumno llegue con el adulto.',
    ],
  },
  loneExit: {
    title: 'Un alumno sale sin un adulto',
    steps: [
      'Busca al alumno en Alumnos y toca “Salida”.',
      'Si necesita validación, se le pregunta a la familia. Mantén al alumno contigo.',
      'Registra la salida cuando la aprueben. Si no responden, llama a la familia.',
    ],
  },
  offlineGate: {
    title: 'Trabaja sin señal',
    steps: [
      'Sigue escaneando. Las entradas, las entregas a familiares y el abordaje funcionan sin conexión.',
      'Las personas ajenas a la familia, las salidas con validación y “Agregar al carrusel” requieren conexión.',
      'Los registros se envían al volver la señal. Abre Sincronizar para ver si se rechazó alguno.',
    ],
  },
  boarding: {
    title: 'Registra el abordaje',
    steps: [
      'Abre “Abordaje”, elige la ruta y toca “Escanear pases”.',
      'Revisa cada foto y toca “Subir al autobús”. Si un alumno no trae pase, toca su nombre en la lista.',
      'Antes de que salga el autobús, revisa quién está en Faltan.',
    ],
  },
  eventAttendance: {
    title: 'Atiende la entrada de un evento',
    steps: [
      'El día del evento, ábrelo en Eventos y toca “Escanear asistencia”.',
      'Cada lectura indica Puede pasar, Sin invitación o Ya registrado.',
      'Revisa la foto y toca “Registrar asistencia”. Este paso requiere conexión.',
    ],
  },
  viewer: {
    title: 'Lee el visor',
    steps: [
      'Toca “Abrir el visor” en Inicio. Cada isla muestra a sus alumnos en orden.',
      'Un aviso ámbar te alerta cuando recoge alguien que no es de la familia.',
      'Si “En vivo” cambia a “Reconectando”, el orden puede estar desactualizado. Pregunta en la puerta.',
    ],
  },
  flag: {
    title: 'Reporta una entrega sospechosa',
    steps: [
      'Toca al alumno en el visor.',
      'Elige un motivo y toca “Avisar a la puerta”.',
      'El personal debe revisar tu alerta antes de entregar al alumno.',
    ],
  },
  temporaryAccess: {
    title: 'Entra y sal del plantel',
    steps: [
      'Toca “Abrir mi credencial” en Inicio y muéstrala en la puerta.',
      'Muéstrala de nuevo al salir, para que la escuela sepa quién está en el plantel.',
      'Inicio indica cuándo termina tu acceso. La escuela puede extenderlo.',
    ],
  },
  credential: {
    title: 'Usa tu credencial',
    steps: [
      'Abre Credencial y acerca el QR al teléfono de la puerta.',
      'El QR cambia cada minuto, así que una captura de pantalla no sirve.',
      'Abre Bellgate una vez al día con conexión y también funcionará sin señal.',
      '¿No traes teléfono? El personal puede buscarte por nombre y revisar tu foto.',
    ],
  },
  accountSafety: {
    title: 'Protege o recupera tu cuenta',
    steps: [
      'En Ajustes, bloquea Bellgate con tu huella o tu rostro.',
      'Guarda tu código de registro en un lugar seguro.',
      'Si pierdes tu contraseña o tu teléfono, toca “¿Olvidaste tu contraseña?” y escribe ese código y tu correo. Se cierra la sesión en los demás teléfonos.',
    ],
  },
};

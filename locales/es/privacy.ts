import type * as en from '@/locales/en/privacy';

export const privacy: typeof en.privacy = {
  title: 'Aviso de privacidad',
  intro: 'Lee cómo usa tus datos {{schoolName}} antes de crear una cuenta.',
  accept: 'Aceptar y continuar',
  sections: {
    data: {
      title: 'Qué se guarda',
      body: '{{schoolName}} guarda tu nombre, foto, correo y teléfono, y un registro de cada entrada, salida y entrega. De cada familia guarda también sus alumnos, domicilio, ficha médica, avisos de asistencia y documentos firmados.',
    },
    purpose: {
      title: 'Para qué',
      body: 'Para reconocerte en la puerta, entregar a cada alumno solo a una persona autorizada y enviarte avisos de la escuela. Bellgate no muestra publicidad ni usa tu ubicación.',
    },
    access: {
      title: 'Quién lo ve',
      body: 'Tu familia y el personal de la escuela, cada quien según su función. Durante una entrega, tu nombre y tu foto aparecen en la pantalla de entregas de la escuela. Los datos se almacenan en el servicio Firebase de Google.',
    },
    device: {
      title: 'En tu teléfono',
      body: 'Tu credencial y las fotos se guardan para que funcionen sin señal, y se borran al cerrar sesión. Si usas el bloqueo biométrico, tu teléfono hace la verificación y Bellgate solo recibe el resultado.',
    },
    rights: {
      title: 'Tus opciones',
      body: 'Pide en la escuela ver o corregir tus datos. En Ajustes puedes solicitar que se elimine tu cuenta. La escuela conserva entonces sus bitácoras sin tu nombre y los documentos que firmaste.',
    },
  },
};

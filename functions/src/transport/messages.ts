import { getFirstName } from '@/domain/text/names';
import type { Route, RouteStop } from '@/domain/transport/route';
import type { LocalizedText } from '@/functions/src/notifications/notify';

export const TRANSPORT_MESSAGES = {
  assigned: (studentName: string, route: Route, stop: RouteStop): LocalizedText => ({
    en: {
      title: `${getFirstName(studentName)}'s boarding pass is ready`,
      body: `${studentName} rides ${route.name} and gets off at ${stop.name} at ${stop.time}.`,
    },
    es: {
      title: `El pase de abordar de ${getFirstName(studentName)} está listo`,
      body: `${studentName} viaja en ${route.name} y baja en ${stop.name} a las ${stop.time}.`,
    },
  }),
  stopChanged: (studentName: string, stop: RouteStop): LocalizedText => ({
    en: {
      title: `${getFirstName(studentName)}'s bus stop changed`,
      body: `${studentName} now gets off at ${stop.name} at ${stop.time}.`,
    },
    es: {
      title: `Cambió la parada de ${getFirstName(studentName)}`,
      body: `${studentName} ahora baja en ${stop.name} a las ${stop.time}.`,
    },
  }),
  reissued: (studentName: string): LocalizedText => ({
    en: {
      title: `${getFirstName(studentName)} has a new boarding pass`,
      body: 'The old pass no longer works. Print the new one from Transport.',
    },
    es: {
      title: `${getFirstName(studentName)} tiene un nuevo pase de abordar`,
      body: 'El pase anterior ya no sirve. Imprime el nuevo desde Transporte.',
    },
  }),
  removed: (studentName: string): LocalizedText => ({
    en: {
      title: `${getFirstName(studentName)} no longer rides the bus`,
      body: `The school removed the boarding pass of ${studentName}. Plan another way home.`,
    },
    es: {
      title: `${getFirstName(studentName)} ya no viaja en el autobús`,
      body: `La escuela retiró el pase de abordar de ${studentName}. Organiza otra forma de volver a casa.`,
    },
  }),
};

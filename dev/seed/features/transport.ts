import { devTokenSigner } from '@/dev/functions/dev-token-signer';
import { createRandom } from '@/dev/seed/random';
import type { SeedContext } from '@/dev/seed/seed-context';
import { CODE_ALPHABET, CODE_LENGTH } from '@/domain/codes/code';
import { studentsCollection } from '@/domain/school/student';
import { boardingPassesCollection } from '@/domain/transport/boarding-pass';
import { type Route, routesCollection } from '@/domain/transport/route';
import { reservedCodesCollection } from '@/functions/src/codes/reserved-codes';
import { signPassCredential } from '@/functions/src/transport/pass-credential';

/** By student id. Sofía rides the North route and Arjun the Riverside route. */
export const SAMPLE_PASS_CODES = { sofia: 'BUS4N7RT', arjun: 'BUS6R2VE' };

const ROUTES: Route[] = [
  {
    id: 'north',
    name: 'North route',
    stops: [
      { id: 'library', name: 'Public library', time: '16:20' },
      { id: 'oak-park', name: 'Oak Park', time: '16:30' },
      { id: 'market', name: 'Market Square', time: '16:40' },
      { id: 'hillcrest', name: 'Hillcrest and 5th', time: '16:55' },
    ],
  },
  {
    id: 'riverside',
    name: 'Riverside route',
    stops: [
      { id: 'bridge', name: 'Mill Bridge', time: '16:25' },
      { id: 'marina', name: 'Marina', time: '16:35' },
      { id: 'willow', name: 'Willow Court', time: '16:50' },
    ],
  },
];

function addPass(context: SeedContext, studentId: string, routeId: string, stopId: string, code: string): void {
  context.set(reservedCodesCollection, { id: code });
  context.set(boardingPassesCollection, {
    id: studentId,
    routeId,
    stopId,
    ...signPassCredential(devTokenSigner, code, context.school.createdAt),
  });
}

export function seedTransport(context: SeedContext): void {
  for (const route of ROUTES) context.set(routesCollection, route);
  addPass(context, 'sofia', 'north', 'oak-park', SAMPLE_PASS_CODES.sofia);
  addPass(context, 'arjun', 'riverside', 'marina', SAMPLE_PASS_CODES.arjun);

  const random = createRandom('transport');
  const letters = Array.from(CODE_ALPHABET.replace(/\d/g, ''));
  const riders = context
    .list(studentsCollection)
    .filter(({ id, status }, index) => id.startsWith('student-') && status === 'enrolled' && index % 6 === 0);
  for (const { id } of riders) {
    const route = random.pickItem(ROUTES);
    const code = Array.from({ length: CODE_LENGTH }, () => random.pickItem(letters)).join('');
    addPass(context, id, route.id, random.pickItem(route.stops).id, code);
  }
}

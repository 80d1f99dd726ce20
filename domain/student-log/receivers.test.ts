import { buildStudent, buildUser } from '@/dev/seed/builders';
import { indexById } from '@/domain/gate/gate-records';
import { listReceivingRelatives } from './receivers';

const student = buildStudent({ id: 'sofia', familyId: 'ruiz' });

function listRelativeIds(relativeFields = {}, restrictions = []) {
  const records = {
    families: indexById([{ id: 'ruiz', memberIds: ['daniel', 'elena'] }]),
    users: indexById([
      buildUser({ id: 'daniel', schoolId: 'school', familyId: 'ruiz', role: 'relative', ...relativeFields }),
      buildUser({ id: 'elena', schoolId: 'school', familyId: 'ruiz', role: 'master' }),
    ]),
    pickupRestrictions: indexById(restrictions),
  };
  return listReceivingRelatives(records, student, 0).map(({ id }) => id);
}

it('lists the master first', () => {
  expect(listRelativeIds()).toEqual(['elena', 'daniel']);
});

it.each(['pending', 'suspended'])('omits a %s relative', (status) => {
  expect(listRelativeIds({ status })).toEqual(['elena']);
});

it('omits a restricted relative whose account is active', () => {
  expect(listRelativeIds({}, [{ id: 'sofia', people: [{ userId: 'daniel' }] }])).toEqual(['elena']);
});

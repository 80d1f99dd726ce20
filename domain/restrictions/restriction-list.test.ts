import { buildStudent } from '@/dev/seed/builders';
import { indexById } from '@/domain/gate/gate-records';
import { listRestrictions } from './restriction-list';

it('lists a person who is restricted for two students once', () => {
  const person = { id: 'victor', name: 'Victor' };
  const students = [buildStudent({ id: 'sofia', name: 'Sofía' }), buildStudent({ id: 'mateo', name: 'Mateo' })];
  const pickupRestrictions = indexById(students.map(({ id }) => ({ id, people: [person] })));

  expect(listRestrictions({ students: indexById(students), pickupRestrictions })).toMatchObject([
    { name: 'Victor', students: [{ id: 'mateo' }, { id: 'sofia' }] },
  ]);
});

import { buildStudent } from '@/dev/seed/builders';
import { planCsv } from '@/tests/support/test-roster';
import { compareRoster } from './compare-roster';

const knownStudents = [
  buildStudent({ id: 'sofia', externalId: '001', name: 'Sofía Ruiz' }),
  buildStudent({ id: 'noah', externalId: '002', name: 'Noah Kim' }),
  buildStudent({ id: 'liam', externalId: '003', name: 'Liam Novak' }),
  buildStudent({ id: 'manual', externalId: null }),
  buildStudent({ id: 'withdrawn', externalId: '004', status: 'withdrawn' }),
];

function listIdsToWithdraw(...rows: string[]) {
  const plan = planCsv(['Student ID,Name', '001,Sofía Ruiz', ...rows].join('\n'), { knownStudents });
  return compareRoster(plan, knownStudents).studentsToWithdraw.map(({ id }) => id);
}

describe('studentsToWithdraw', () => {
  it('lists the enrolled students whose id the file lacks', () => {
    expect(listIdsToWithdraw()).toEqual(['liam', 'noah']);
  });

  it('omits a student whose bad row has their id', () => {
    expect(listIdsToWithdraw('002,')).toEqual(['liam']);
  });

  it('omits a student whose id lost its leading zeros', () => {
    expect(listIdsToWithdraw('2,Noah Kim')).toEqual(['liam']);
  });

  it.each([',Noah Kim', '001,Noah Kim', '002;Noah Kim', 'x,002,Noah Kim'])(
    'is empty with the unidentified row %j',
    (row) => {
      expect(listIdsToWithdraw(row)).toEqual([]);
    },
  );
});

import { buildStudent } from '@/dev/seed/builders';
import { indexById } from '@/domain/gate/gate-records';
import { createInitialStatus } from '@/domain/gate/student-status';
import { listStudentsWithNoEntry } from './no-entry';

const TODAY = '2027-01-12';
const STUDENT = buildStudent({ id: 'sofia' });

function listStudents({ student = STUDENT, statuses = [], notices = [] } = {}) {
  const records = { students: indexById([student]), dailyStudentStatuses: indexById(statuses) };
  return listStudentsWithNoEntry(records, notices, TODAY);
}

describe('listStudentsWithNoEntry', () => {
  it('lists a student whose only entry was yesterday', () => {
    const statuses = [{ ...createInitialStatus(STUDENT, '2027-01-11'), state: 'onCampus' }];

    expect(listStudents({ statuses })).toEqual([STUDENT]);
  });

  it.each(['onCampus', 'queued', 'released'])('omits a student who is %s', (state) => {
    expect(listStudents({ statuses: [{ ...createInitialStatus(STUDENT, TODAY), state }] })).toEqual([]);
  });

  it('omits a student who already has a notice', () => {
    expect(listStudents({ notices: [{ studentId: STUDENT.id }] })).toEqual([]);
  });

  it('omits a withdrawn student', () => {
    expect(listStudents({ student: { ...STUDENT, status: 'withdrawn' } })).toEqual([]);
  });
});

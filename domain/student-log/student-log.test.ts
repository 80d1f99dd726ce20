import { buildSchool, buildStudent } from '@/dev/seed/builders';
import { EMPTY_GATE_RECORDS, indexById } from '@/domain/gate/gate-records';
import { createInitialStatus } from '@/domain/gate/student-status';
import { getTimestamp } from '@/domain/time/school-time';
import { listNotCollected } from './not-collected';
import { buildStudentLog } from './student-log';

const SCHOOL_DAY = '2027-01-11';
const school = buildSchool({ id: 'school', timeZone: 'America/Mexico_City' });
const getTime = (timeOfDay) => getTimestamp(SCHOOL_DAY, timeOfDay, school.timeZone);

/** Each plan has the fields of a student, plus `state` and `exitValidationId`. */
function createRecords(plans) {
  const students = plans.map(({ state, exitValidationId, ...fields }) =>
    buildStudent({ name: fields.id, exitScheduleId: 'early', ...fields }),
  );
  const statuses = plans.map(({ state = 'onCampus', exitValidationId = null }, index) => ({
    ...createInitialStatus(students[index], SCHOOL_DAY),
    state,
    exitValidationId,
  }));
  return {
    ...EMPTY_GATE_RECORDS,
    students: indexById(students),
    dailyStudentStatuses: indexById(statuses.filter(({ state }) => state !== 'notArrived')),
    exitValidations: indexById([
      { id: 'pending', status: 'pending' },
      { id: 'denied', status: 'denied' },
    ]),
    exitSchedules: indexById([
      { id: 'late', time: '16:00', colorHex: '#4F46E5' },
      { id: 'early', time: '14:00', colorHex: '#DB2777' },
    ]),
  };
}

function buildLog(plans, { timeOfDay = '13:00', ...filter } = {}) {
  const records = createRecords(plans);
  return buildStudentLog({
    records,
    matchingStudents: [...records.students.values()],
    filter: { exitScheduleId: null, groupId: null, state: null, ...filter },
    school,
    now: getTime(timeOfDay),
  });
}

const getKeys = (items) => items.map(({ key }) => key);
const getStudentIds = (items) => items.flatMap(({ student }) => student?.id ?? []);

describe('listNotCollected', () => {
  it.each([
    ['14:19', []],
    ['14:20', [{ lateMinuteCount: 20 }]],
    // 18:01 in Mexico City is the next day in UTC.
    ['18:01', [{ lateMinuteCount: 241 }]],
  ])('at %s returns %j for an exit time of 14:00', (timeOfDay, expected) => {
    expect(listNotCollected(createRecords([{ id: 'ana' }]), school, getTime(timeOfDay))).toMatchObject(expected);
  });

  it('uses the delay of the school policy', () => {
    const policy = { ...school.policy, notCollectedAfterMinutes: 5 };

    expect(listNotCollected(createRecords([{ id: 'ana' }]), { ...school, policy }, getTime('14:05'))).toHaveLength(1);
  });

  it.each([
    { state: 'queued' },
    { state: 'released' },
    { state: 'notArrived' },
    { status: 'withdrawn' },
    { exitScheduleId: null },
  ])('omits a student with %j', (fields) => {
    expect(listNotCollected(createRecords([{ id: 'ana', ...fields }]), school, getTime('17:00'))).toEqual([]);
  });

  it('orders by the longest delay', () => {
    const records = createRecords([{ id: 'ana', exitScheduleId: 'late' }, { id: 'zoe' }]);

    expect(getStudentIds(listNotCollected(records, school, getTime('17:00')))).toEqual(['zoe', 'ana']);
  });
});

describe('buildStudentLog', () => {
  it('orders the sections by exit time, with unscheduled students last', () => {
    const items = buildLog([{ id: 'ana', exitScheduleId: null }, { id: 'ben', exitScheduleId: 'late' }, { id: 'zoe' }]);

    expect(getKeys(items)).toEqual(['schedule:early', 'zoe', 'schedule:late', 'ben', 'schedule:', 'ana']);
  });

  it('moves a student who is not collected to the top', () => {
    const items = buildLog([{ id: 'ana', state: 'released' }, { id: 'zoe' }], { timeOfDay: '14:30' });

    expect(getKeys(items)).toEqual(['header:notCollected', 'zoe', 'schedule:early', 'ana']);
  });

  const PLANS = [
    { id: 'ana', groupId: 'first', exitValidationId: 'pending' },
    { id: 'ben', state: 'queued' },
    { id: 'eva', state: 'released' },
    { id: 'leo', state: 'notArrived' },
    { id: 'zoe', groupId: 'first', exitScheduleId: 'late', exitValidationId: 'denied' },
  ];

  it('counts the whole schedule in a filtered section', () => {
    const [header] = buildLog(PLANS, { state: 'released' });

    expect(header).toMatchObject({ presentCount: 2, studentCount: 4 });
  });

  it.each([
    [{ state: 'notCollected' }, ['ana']],
    [{ state: 'awaitingAnswer' }, ['ana']],
    [{ state: 'onCampus' }, ['ana', 'zoe']],
    [{ state: 'queued' }, ['ben']],
    [{ state: 'released' }, ['eva']],
    [{ state: 'notArrived' }, ['leo']],
    [{ groupId: 'first' }, ['ana', 'zoe']],
    [{ groupId: 'first', exitScheduleId: 'late' }, ['zoe']],
  ])('applies the filter %j', (filter, expectedIds) => {
    expect(getStudentIds(buildLog(PLANS, { ...filter, timeOfDay: '14:30' }))).toEqual(expectedIds);
  });
});

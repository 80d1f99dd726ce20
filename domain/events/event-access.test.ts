import { buildStudent, buildUser } from '@/dev/seed/builders';
import { checkAttendanceOpen, isInvited } from './event-access';

const EVENT = {
  date: '2027-03-05',
  time: '20:00',
  isOpenToEveryone: false,
  allowedGroupIds: ['4b'],
  allowedUserIds: ['guest'],
  cancelReason: null,
};
const OPEN_EVENT = { ...EVENT, isOpenToEveryone: true, allowedGroupIds: [], allowedUserIds: [] };
const STUDENT = buildStudent({ id: 'sofia', familyId: 'ruiz', groupId: '4b' });

function buildUserSubject(fields) {
  return { type: 'user', user: buildUser({ id: 'adult', schoolId: 'school', role: 'relative', ...fields }) };
}

describe('isInvited', () => {
  it('invites the relatives of a student in an allowed group', () => {
    expect(isInvited(EVENT, buildUserSubject({ familyId: 'ruiz' }), [STUDENT])).toBe(true);
  });

  it('does not invite another family', () => {
    expect(isInvited(EVENT, buildUserSubject({ familyId: 'kim' }), [STUDENT])).toBe(false);
  });

  it('does not invite the relatives of a withdrawn student', () => {
    expect(isInvited(EVENT, buildUserSubject({ familyId: 'ruiz' }), [{ ...STUDENT, status: 'withdrawn' }])).toBe(false);
  });

  it('does not relate a user with no family to a student with no family', () => {
    expect(isInvited(EVENT, buildUserSubject({ role: 'staff' }), [{ ...STUDENT, familyId: null }])).toBe(false);
  });

  it('invites a temporary account by name', () => {
    expect(isInvited(EVENT, buildUserSubject({ id: 'guest', role: 'temporary' }), [])).toBe(true);
  });

  it('does not count a temporary account as part of the whole school', () => {
    expect(isInvited(OPEN_EVENT, buildUserSubject({ role: 'temporary' }), [])).toBe(false);
  });

  it('does not invite the holder of a pickup code', () => {
    expect(isInvited(OPEN_EVENT, { type: 'authorization' }, [])).toBe(false);
  });

  it('does not invite a student of another group', () => {
    expect(isInvited(EVENT, { type: 'student', student: { ...STUDENT, groupId: '3a' } }, [])).toBe(false);
  });
});

describe('checkAttendanceOpen', () => {
  it.each([
    ['2027-03-04T23:59', 'eventNotToday'],
    ['2027-03-05T00:00', null],
    ['2027-03-06T01:59', null],
    ['2027-03-06T02:00', 'eventNotToday'],
  ])('at local time %s returns %s', (localTime, expected) => {
    expect(checkAttendanceOpen(EVENT, Date.parse(`${localTime}:00-06:00`), 'America/Mexico_City')).toBe(expected);
  });
});

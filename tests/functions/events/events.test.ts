import { usersCollection } from '@/domain/account/user';
import { eventsCollection } from '@/domain/events/event';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { groupsCollection } from '@/domain/school/group';
import { studentsCollection } from '@/domain/school/student';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { addDays, getSchoolDay } from '@/domain/time/school-time';
import { identifyStudent, identifyUser } from '@/tests/support/gate-actions';
import {
  createAdminCampus,
  readNotificationTitles,
  runCommandAs,
  runCommandAsOtherAdmin,
  runNotificationJobs,
} from '@/tests/support/school-life';
import { getOutput } from '@/tests/support/test-client';
import { createTestFamily, readDocuments, saveDocument, updateDocument } from '@/tests/support/test-school';

let campus;
let event;

beforeEach(async () => {
  campus = await createAdminCampus();
  await saveDocument(campus.school, groupsCollection, { id: '4b', name: '4 B' });
  await updateDocument(campus.school, studentsCollection, campus.student.id, { groupId: '4b' });
  event = await saveDocument(campus.school, eventsCollection, {
    id: 'concert',
    title: 'Concert',
    kind: 'cultural',
    date: getSchoolDay(Date.now(), campus.school.timeZone),
    time: '18:00',
    location: 'Main hall',
    description: '',
    isOpenToEveryone: false,
    allowedGroupIds: ['4b'],
    allowedUserIds: [],
    cancelReason: null,
  });
});

function saveEvent(fields) {
  return campus.runCommand('saveEvent', { ...event, eventId: event.id, ...fields });
}

async function readDeliveredTitles(user) {
  await runNotificationJobs(campus.school);
  return readNotificationTitles(user);
}

function registerAttendance(identification) {
  return runCommandAs(campus.staff, 'registerEventAttendance', { eventId: event.id, identification });
}

describe('saveEvent', () => {
  it('notifies a person who is invited by group and by name once', async () => {
    await saveEvent({ eventId: null, allowedUserIds: [campus.master.id] });
    expect(await readDeliveredTitles(campus.master)).toEqual(['You are invited: Concert']);
  });

  it('does not notify a family outside the allowed groups', async () => {
    const { master } = await createTestFamily(campus.school, 'Kim');
    getOutput(await saveEvent({ eventId: null }));
    expect(await readDeliveredTitles(master)).toEqual([]);
  });

  it('notifies the invitees of a new time', async () => {
    await saveEvent({ time: '19:00' });
    expect(await readDeliveredTitles(campus.master)).toEqual(['New time or place: Concert']);
  });

  it('notifies only the added person when the invitation list grows', async () => {
    await saveEvent({ allowedUserIds: [campus.staff.id] });
    expect(await readDeliveredTitles(campus.staff)).toEqual(['You are invited: Concert']);
    expect(await readDeliveredTitles(campus.master)).toEqual([]);
  });

  it('refuses a past date', async () => {
    expect(await saveEvent({ date: addDays(event.date, -1) })).toMatchObject({ reason: 'eventDatePast' });
  });

  it('refuses an event that invites no one', async () => {
    expect(await saveEvent({ allowedGroupIds: ['unknown'] })).toMatchObject({ reason: 'invalidInput' });
  });
});

describe('cancelSchoolEvent', () => {
  beforeEach(() => campus.runCommand('cancelSchoolEvent', { eventId: event.id, reason: 'Bad weather' }));

  it('notifies the invitees', async () => {
    expect(await readDeliveredTitles(campus.master)).toEqual(['Cancelled: Concert']);
  });

  it('prevents edits', async () => {
    expect(await saveEvent({})).toMatchObject({ reason: 'eventCancelled' });
  });

  it('closes attendance', async () => {
    expect(await registerAttendance(identifyUser(campus.master))).toMatchObject({ reason: 'eventCancelled' });
  });
});

describe('registerEventAttendance', () => {
  it('writes an access event with the title as its label', async () => {
    await registerAttendance(identifyUser(campus.master));
    expect(await readDocuments(campus.school, accessEventsCollection)).toMatchObject([
      { type: 'event', method: 'qr', label: 'Concert', personId: campus.master.id, staffId: campus.staff.id },
    ]);
  });

  it('accepts a student of an allowed group', async () => {
    expect(await registerAttendance(identifyStudent(campus.student))).toMatchObject({ isAccepted: true });
  });

  it('accepts one of two concurrent scans of the same person', async () => {
    const results = await Promise.all(
      [campus.master, campus.master].map((user) => registerAttendance(identifyUser(user))),
    );
    expect(results.filter(({ isAccepted }) => !isAccepted)).toMatchObject([{ reason: 'eventAlreadyAttended' }]);
  });

  it('refuses a family outside the allowed groups', async () => {
    const { master } = await createTestFamily(campus.school, 'Kim');
    expect(await registerAttendance(identifyUser(master))).toMatchObject({ reason: 'eventNotInvited' });
  });

  it('refuses a suspended account', async () => {
    await updateDocument(campus.school, usersCollection, campus.relative.id, { status: 'suspended' });
    expect(await registerAttendance(identifyUser(campus.relative))).toMatchObject({ reason: 'accountInactive' });
  });

  it('refuses the token of another person', async () => {
    expect(await registerAttendance({ ...identifyUser(campus.staff), subjectId: campus.master.id })).toMatchObject({
      reason: 'codeUnknown',
    });
  });

  it.each([
    [-6 * MINUTE_MS, 'scanExpired'],
    [HOUR_MS, 'tokenNotYetValid'],
  ])('refuses a scannedAt that is %i ms from now with %s', async (offsetMs, reason) => {
    expect(await registerAttendance(identifyUser(campus.master, Date.now() + offsetMs))).toMatchObject({ reason });
  });

  it('refuses a scan before the day of the event', async () => {
    await updateDocument(campus.school, eventsCollection, event.id, { date: addDays(event.date, 1) });
    expect(await registerAttendance(identifyUser(campus.master))).toMatchObject({ reason: 'eventNotToday' });
  });
});

describe.each(['saveEvent', 'cancelSchoolEvent', 'registerEventAttendance'])('%s', (name) => {
  const buildInput = () => ({
    ...event,
    eventId: event.id,
    reason: 'Rain',
    identification: identifyUser(campus.master),
  });

  it('refuses a master', async () => {
    expect(await runCommandAs(campus.master, name, buildInput())).toMatchObject({ reason: 'forbidden' });
  });

  it('refuses the admin of another school', async () => {
    expect(await runCommandAsOtherAdmin(name, buildInput())).toMatchObject({ reason: 'notFound' });
  });
});

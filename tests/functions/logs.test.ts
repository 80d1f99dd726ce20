import { activityLogsCollection } from '@/domain/commands/activity-log';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { createAccessQuery, createActivityQuery, createPageQuery } from '@/domain/logs/log-filter';
import { addDays, getSchoolDay } from '@/domain/time/school-time';
import { buildEntry, buildExit, identifyUser } from '@/tests/support/gate-actions';
import { signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import { createTestCampus, createTestUser } from '@/tests/support/test-school';

let campus, database, baseFilter;

beforeAll(async () => {
  campus = await createTestCampus();
  const admin = await createTestUser(campus.school, { role: 'admin' });
  const [staffGate, adminGate] = await Promise.all([createTestGate(campus.staff), createTestGate(admin)]);
  await staffGate.sendAction(buildEntry(identifyUser(campus.master), [campus.student]));
  await staffGate.sendAction(buildEntry(identifyUser(campus.master), [campus.sibling]));
  await staffGate.sendAction(buildExit(identifyUser(campus.master), [campus.student]));
  await adminGate.sendAction(buildExit(identifyUser(campus.master), [campus.sibling]));
  ({ database } = await signInAs(admin));
  const today = getSchoolDay(Date.now(), campus.school.timeZone);
  baseFilter = { fromDay: today, toDay: today, studentId: null, personId: null, type: null };
});

describe.each([
  ['access', accessEventsCollection, createAccessQuery, 'handover'],
  ['activity', activityLogsCollection, createActivityQuery, 'exit'],
])('the %s log', (_, collection, createQuery, releaseType) => {
  const fetchRows = (filter, previousRows = [], limit = 10) =>
    database.fetchQuery(
      collection,
      campus.school.id,
      createPageQuery(createQuery(filter, campus.school.timeZone), previousRows, limit),
    );

  it.each([
    [[], 4],
    [['studentId'], 2],
    [['personId'], 3],
    [['type'], 2],
    [['studentId', 'personId'], 2],
    [['studentId', 'type'], 1],
    [['personId', 'type'], 1],
    [['studentId', 'personId', 'type'], 1],
  ])('filtered by %j has %i rows', async (names, expectedRowCount) => {
    const values = { studentId: campus.student.id, personId: campus.staff.id, type: releaseType };

    expect(
      await fetchRows({ ...baseFilter, ...Object.fromEntries(names.map((name) => [name, values[name]])) }),
    ).toHaveLength(expectedRowCount);
  });

  it('has no rows on another day', async () => {
    const yesterday = addDays(baseFilter.fromDay, -1);

    expect(await fetchRows({ ...baseFilter, fromDay: yesterday, toDay: yesterday })).toEqual([]);
  });

  it('continues a page without repeating a row', async () => {
    const firstPage = await fetchRows(baseFilter, [], 3);

    expect([...firstPage, ...(await fetchRows(baseFilter, firstPage))]).toEqual(await fetchRows(baseFilter));
  });
});

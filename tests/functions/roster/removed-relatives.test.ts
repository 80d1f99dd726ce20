import { usersCollection } from '@/domain/account/user';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { ROSTER_CELLS } from '@/tests/support/test-roster';
import { createTestStudent, saveDocument, updateDocument } from '@/tests/support/test-school';
import { createRosterSchool } from './roster-school';

const { sofia, mateo, elena, daniel } = ROSTER_CELLS;
const ROWS = [
  { ...sofia, ...elena },
  { ...sofia, ...daniel },
];
const CHANGED_DANIEL = { ...daniel, contactId: 'C9', contact: 'Dan Ruiz', phone: '5550100999' };

let school: Awaited<ReturnType<typeof createRosterSchool>>;

beforeEach(async () => {
  school = await createRosterSchool();
});

function restrictName(studentId: string, name: string) {
  const person = { id: 'person', userId: null, name, photoUrl: null, note: '', createdBy: 'admin', createdAt: 0 };
  return saveDocument(school, pickupRestrictionsCollection, { id: studentId, people: [person] });
}

describe.each([
  ['deleted', { status: 'deleted' }],
  ['suspended', { status: 'suspended' }],
  ['anonymized', { status: 'deleted', name: '', phone: '', familyId: null }],
] as const)('a relative who was %s', (_, fields) => {
  beforeEach(async () => {
    await school.importRows(ROWS);
    await updateDocument(school, usersCollection, (await school.readUser('Daniel Ruiz')).id, fields);
  });

  it('is not restored when their id, name and phone all changed', async () => {
    await school.importRows([
      { ...sofia, ...elena },
      { ...sofia, ...CHANGED_DANIEL },
    ]);

    expect(await school.listCollectors(sofia)).toEqual(['Elena Ruiz']);
  });

  it('does not become the master of a new student', async () => {
    await school.importRows([{ ...mateo, ...daniel, phone: '5550100999' }]);

    expect(await school.listCollectors(mateo)).toEqual([]);
  });
});

describe('a person who is restricted by name', () => {
  it('is not added under another name', async () => {
    await school.importRows([{ ...sofia, ...elena }]);
    await restrictName((await school.readStudent(sofia)).id, 'Daniel Ruiz');

    await school.importRows([
      { ...sofia, ...elena },
      { ...sofia, ...CHANGED_DANIEL },
    ]);

    expect(await school.listCollectors(sofia)).toEqual(['Elena Ruiz']);
  });

  it('is not added when the protected student has no roster id', async () => {
    await restrictName((await createTestStudent(school, { externalId: null })).id, 'DANIEL RUIZ GARCÍA');

    await school.importRows([
      { ...sofia, ...daniel, type: 'Primary' },
      { ...sofia, ...elena },
    ]);

    expect(await school.listCollectors(sofia)).toEqual(['Elena Ruiz']);
  });
});

describe('"may pick up: no" in a later file', () => {
  it.each([
    ['relative', daniel, elena],
    ['master', elena, daniel],
  ])('suspends a %s', async (_, denied, allowed) => {
    await school.importRows(ROWS);

    await school.importRows([
      { ...sofia, ...allowed },
      { ...sofia, ...denied, mayPickUp: 'no' },
    ]);

    expect(await school.listCollectors(sofia)).toEqual([allowed.contact]);
  });

  it('keeps a new sibling out of the family of the denied relative', async () => {
    await school.importRows(ROWS);

    await school.importRows([
      { ...mateo, ...elena },
      { ...mateo, ...daniel, mayPickUp: 'no' },
    ]);

    expect(await school.listCollectors(mateo)).toEqual([]);
  });
});

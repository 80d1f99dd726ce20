import { buildRosterCsv, listFamilyNames, planCsv, ROSTER_CELLS } from '@/tests/support/test-roster';

const { sofia, mateo, elena, daniel } = ROSTER_CELLS;

function planRows(...rows) {
  return planCsv(buildRosterCsv(rows));
}

function listRelatives(...rows) {
  return listFamilyNames(planRows(...rows)).flatMap(({ relatives }) => relatives);
}

describe('the master', () => {
  it('is the primary contact', () => {
    expect(listRelatives({ ...sofia, ...daniel }, { ...sofia, ...elena, type: 'Primary' })[0]).toBe('Elena Ruiz');
  });

  it('is the first parent when no contact is primary', () => {
    const aunt = { contact: 'Rosa Gil', relationship: 'Aunt', mayPickUp: 'yes' };

    expect(listRelatives({ ...sofia, ...aunt }, { ...sofia, ...daniel }, { ...sofia, ...elena })[0]).toBe(
      'Daniel Ruiz',
    );
  });

  it('is never a driver who may pick up', () => {
    const plan = planRows({ ...sofia, contact: 'Tom Reed', relationship: 'Driver', mayPickUp: 'yes' });

    expect(plan.omittedContacts).toMatchObject([{ cause: 'noMaster' }]);
  });
});

describe('siblings', () => {
  const mother = { contact: 'Elena Ruiz', relationship: 'Mother' };
  const countFamilies = (first, second) =>
    planRows({ ...sofia, ...mother, ...first }, { ...mateo, ...mother, ...second }).families.length;

  it.each([
    ['a family id', { familyId: 'F1' }, { familyId: 'F1' }],
    ["the master's id", { contactId: 'C1' }, { contactId: 'C1' }],
    ["the master's name and e-mail", { email: 'e@example.com' }, { contact: 'ELENA RUIZ', email: 'E@example.com' }],
    ["the master's name and phone", { phone: '(555) 010-0101' }, { phone: '+1 555 010 0101' }],
  ])('share a family by %s', (_, first, second) => {
    expect(countFamilies(first, second)).toBe(1);
  });

  it.each([
    ["a surname and the master's name", {}, {}],
    ["the master's phone alone", { phone: '5550100101' }, { contact: 'Marta Ruiz', phone: '5550100101' }],
    ['a filler phone', { phone: '000-000-0000' }, { phone: '000-000-0000' }],
    ['a filler e-mail', { email: 'noemail@school.org' }, { email: 'noemail@school.org' }],
    ['a placeholder family id', { familyId: 'N/A' }, { familyId: 'N/A' }],
    ['a placeholder contact id', { contactId: '0' }, { contactId: '0' }],
  ])('do not share a family by %s', (_, first, second) => {
    expect(countFamilies(first, second)).toBe(2);
  });

  it('do not share a family by a secondary contact', () => {
    const marta = { contact: 'Marta Gil', relationship: 'Mother' };
    const plan = planRows(
      { ...sofia, ...elena },
      { ...sofia, ...daniel },
      { ...mateo, ...marta },
      { ...mateo, ...daniel },
    );

    expect(plan.families).toHaveLength(2);
  });

  it("cannot be collected by a half-sibling's other parent", () => {
    const plan = planRows({ ...sofia, ...elena }, { ...sofia, ...daniel }, { ...mateo, ...elena });

    expect(plan.omittedContacts).toEqual([{ rowNumber: 3, name: 'Daniel Ruiz', cause: 'notListedForSibling' }]);
  });

  it('share every contact of their family id', () => {
    const relatives = listRelatives({ ...sofia, ...elena, familyId: 'F1' }, { ...mateo, ...daniel, familyId: 'F1' });

    expect(relatives).toEqual(['Elena Ruiz', 'Daniel Ruiz']);
  });
});

describe('who may collect', () => {
  it.each([
    { relationship: 'MOTHER' },
    { relationship: 'Legal guardian' },
    { relationship: 'Parent/Guardian' },
    { relationship: 'Tutor(a)' },
    { relationship: '', type: 'Primary' },
    { relationship: 'Grandmother', type: 'Guardian' },
  ])('includes %j', (cells) => {
    expect(listRelatives({ ...sofia, ...elena, ...cells })).toEqual(['Elena Ruiz']);
  });

  it.each([
    { relationship: 'Doctor', type: 'Primary' },
    { relationship: 'Emergency contact' },
    { relationship: "Mother's friend" },
    { relationship: 'Step-mother' },
    { relationship: '' },
    { relationship: 'Mother', type: 'Emergency' },
    { relationship: 'Mother', type: 'Primary', mayPickUp: 'No' },
  ])('excludes %j', (cells) => {
    expect(listRelatives({ ...sofia, ...elena, ...cells })).toEqual([]);
  });

  it('includes a category that the admin turned on, except for a denied contact', () => {
    const csv = buildRosterCsv([
      { ...sofia, contact: 'Rosa Gil', relationship: 'Aunt' },
      { ...sofia, contact: 'Olga Gil', relationship: 'Aunt', mayPickUp: 'no' },
    ]);
    const plan = planCsv(csv, { categoryOverrides: new Map([['aunt', true]]) });

    expect(listFamilyNames(plan)[0].relatives).toEqual(['Rosa Gil']);
  });

  it('applies a denial for one sibling to the family', () => {
    const relatives = listRelatives(
      { ...sofia, ...elena, familyId: 'F1' },
      { ...sofia, ...daniel, mayPickUp: 'yes' },
      { ...mateo, ...daniel, familyId: 'F1', mayPickUp: 'no' },
    );

    expect(relatives).toEqual(['Elena Ruiz']);
  });
});

describe('a bad row', () => {
  it.each([
    ['missingStudentId', { studentId: '' }],
    ['missingStudentName', { student: '' }],
    ['missingContactName', { ...daniel, contact: '' }],
    ['extraCells', { student: 'Ruiz, Mateo' }],
    ['roundedId', { studentId: '6.04821E+11' }],
    ['valueTooLong', { student: 'M'.repeat(101) }],
    ['invalidPickupAnswer', { ...daniel, mayPickUp: 'Fridays' }],
    ['studentIdConflict', { studentId: sofia.studentId }],
    ['contactIdConflict', { ...daniel, contactId: elena.contactId }],
    ['valueConflict', { ...sofia, group: '6 A' }],
  ])('is listed with the cause %s', (cause, cells) => {
    expect(planRows({ ...sofia, ...elena }, { ...mateo, ...cells }).errors).toMatchObject([{ rowNumber: 3, cause }]);
  });

  it("leaves out its student's other rows too", () => {
    const plan = planRows({ ...sofia, ...elena }, { ...sofia, ...daniel, mayPickUp: 'ask' }, mateo);

    expect(listFamilyNames(plan)).toEqual([{ students: ['Mateo Ruiz'], relatives: [] }]);
  });

  it('results from a family id that more than 20 students share', () => {
    const rows = Array.from({ length: 21 }, (_, index) => ({ ...sofia, studentId: `S${index}`, familyId: 'F1' }));

    expect(planRows(...rows).errors.map(({ cause }) => cause)).toEqual(Array(21).fill('familyTooLarge'));
  });
});

describe('contact data', () => {
  it('imports a contact without their invalid e-mail, with a warning', () => {
    expect(planRows({ ...sofia, ...elena, email: 'De Leon@example.com' })).toMatchObject({
      families: [{ relatives: [{ email: null }] }],
      warnings: [{ rowNumber: 2, cause: 'invalidEmail' }],
    });
  });

  it('does not store a fax number as a phone', () => {
    expect(planRows({ ...sofia, ...elena, phoneType: 'Fax' }).families[0].relatives[0].phone).toBe('');
  });

  it('reads "Ruiz, Elena" as "Elena Ruiz"', () => {
    expect(listRelatives({ ...sofia, ...elena, contact: '"Ruiz, Elena"' })).toEqual(['Elena Ruiz']);
  });
});

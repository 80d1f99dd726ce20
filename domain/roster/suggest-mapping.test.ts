import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@/domain/database/fields';
import { createI18n } from '@/locales/create-i18n';
import { listFamilyNames, planCsv, tryPlanCsv } from '@/tests/support/test-roster';
import { createRosterTemplate } from '@/utils/roster-template';

function planFixture(name: string) {
  return planCsv(readFileSync(`tests/fixtures/rosters/${name}.csv`, 'utf8'));
}

describe('layouts', () => {
  it('reads a row per student with Spanish headers', () => {
    expect(listFamilyNames(planFixture('student-rows'))).toEqual([
      { students: ['Sofía Ruiz Peña', 'Mateo Ruiz Peña'], relatives: ['Elena Peña', 'Daniel Ruiz'] },
      { students: ['Lucía Ruiz Núñez'], relatives: ['Marta Núñez'] },
      { students: ['José Ángel de la Cruz Ibáñez'], relatives: ['Tomás de la Cruz'] },
    ]);
  });

  it('reads a row per student and contact', () => {
    expect(listFamilyNames(planFixture('contact-rows'))).toEqual([
      { students: ['Inés Álvarez', 'Hugo Álvarez'], relatives: ['Nora Álvarez', 'Raúl Álvarez'] },
      { students: ["Maeve O'Neil"], relatives: ['Colm Byrne, Jr.'] },
    ]);
  });

  it('reads OneRoster users.csv', () => {
    expect(listFamilyNames(planFixture('one-roster-users'))).toEqual([
      { students: ['Zoë Müller', 'Jan Müller'], relatives: ['Renée Müller', 'Karl Müller'] },
      { students: ['Ada Okoye'], relatives: ['Ngozi Okoye'] },
    ]);
  });

  it('reports the OneRoster links that have only one side', () => {
    const csv = 'sourcedId,role,givenName,familyName,agentSourcedIds\n1,student,Ada,Okoye,7\n8,parent,Hana,Kim,';

    expect(planCsv(csv).omittedContacts).toEqual([
      { rowNumber: 2, name: '7', cause: 'notInFile' },
      { rowNumber: 3, name: 'Hana Kim', cause: 'noStudent' },
    ]);
  });
});

describe('suggestMapping', () => {
  it.each([
    "Student ID,Student name,Mother's name,Mother's e-mail,Father's name,Father's phone",
    'Student #,Student,Parent/Guardian 1,Parent/Guardian 1 Email,Parent/Guardian 2,Parent/Guardian 2 Cell Phone',
    'id,name,guardian1Name,guardian1Email,guardian2Name,guardian2Phone',
    'ID,Name,Parent name,Email,Parent name,Phone',
    'Student number,Full name,Primary contact,Primary contact email,Secondary guardian,Secondary guardian phone',
    'Matrícula,Alumno,Tutor 1,Correo tutor 1,Tutor 2,Teléfono tutor 2',
    'Clave,Nombre completo,Mamá,Correo electrónico,Papá,Celular',
  ])('maps %s', (header) => {
    const [family] = planCsv(`${header}\n1,Sofía Ruiz,Elena Ruiz,elena@example.com,Daniel Ruiz,5550100102`).families;

    expect(family).toMatchObject({
      students: [{ externalId: '1', name: 'Sofía Ruiz' }],
      relatives: [
        { name: 'Elena Ruiz', email: 'elena@example.com' },
        { name: 'Daniel Ruiz', phone: '5550100102' },
      ],
    });
  });

  it.each([
    ['May pick up?', 'No'],
    ['Authorized to pick up student (Y/N)', 'N'],
    ['School pickup', 'FALSE'],
    ['¿Puede recoger?', 'no'],
    ['Autorizado para recoger', 'NO'],
    ['Do not release', 'Yes'],
    ['Pickup not allowed', 'X'],
    ['No puede recoger', 'Sí'],
  ])('reads "%s: %s" as a denial', (header, answer) => {
    const plan = planCsv(`Student ID,Name,Father,${header}\n1,Sofía Ruiz,Daniel Ruiz,${answer}`);

    expect(plan.omittedContacts).toMatchObject([{ name: 'Daniel Ruiz', cause: 'denied' }]);
  });

  it.each([
    ['Weekday pickup', 'No', { reason: 'rosterUnassignedPickupColumn' }],
    ['Pickup time', '14:30', { isAccepted: true }],
  ])('answers the unknown column "%s: %s" with %j', (header, value, expected) => {
    expect(tryPlanCsv(`Student ID,Name,Father,${header}\n1,Sofía Ruiz,Daniel Ruiz,${value}`)).toMatchObject(expected);
  });

  it('joins the grade with a group that is only a letter', () => {
    expect(planFixture('student-rows').families[0].students[0].groupName).toBe('4 B');
  });

  it.each(LANGUAGES)('maps every column of the %s template', (language) => {
    const template = new TextDecoder().decode(createRosterTemplate(createI18n(language).t));
    const row =
      '1,Sofía,Ruiz,4 B,F1,Elena Ruiz,Madre,elena@example.com,5550100101,,Rosa Gil,Abuela,,,yes,Daniel Ruiz,Father,,,no';

    expect(planCsv(template + row).families).toMatchObject([
      {
        name: 'Ruiz',
        students: [
          { name: 'Sofía Ruiz', groupName: '4 B', familyExternalId: 'F1', deniedContacts: [{ name: 'Daniel Ruiz' }] },
        ],
        relatives: [
          { relationship: 'mother', email: 'elena@example.com', phone: '5550100101' },
          { relationship: 'grandmother' },
        ],
      },
    ]);
  });

  it.each([
    ['Name,Group', 'rosterNoIdColumn'],
    ['Student ID,Group', 'rosterNoNameColumn'],
    ['sourcedId,givenName', 'rosterNoRoleColumn'],
    ['Student ID,Name,May pick up,Parent 1,Parent 2', 'rosterUnassignedPickupColumn'],
  ])('refuses the header %s with %s', (header, reason) => {
    expect(tryPlanCsv(`${header}\n1,2`)).toMatchObject({ reason });
  });
});

import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { writeAppConfig } from '@/dev/backend';
import { getTimeZoneAtHour } from '@/dev/seed/builders';
import { TEST_PASSWORD } from '@/dev/seed/logins';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '@/dev/settings';
import { enterRegistrationCode, pickPortrait } from '@/tests/support/account-flows';
import { expect, openTab, pressButton, test } from '@/tests/support/browser';
import { fillField } from '@/tests/support/form-controls';
import { createCsvFile, pickFile } from '@/tests/support/pick-file';

const CODE_PATTERN = /(?<=Registration code: |class="code">)\w{4}-\w{4}/;

/** Returns the first admin's registration code. */
function runSchoolCreate(): string {
  const options = {
    project: PROJECT_ID,
    name: 'Cedar Hill School',
    'time-zone': getTimeZoneAtHour(14, Date.now()),
    'admin-name': 'Paula Brandt',
  };
  const output = execFileSync(
    'npm',
    ['run', '-s', 'school:create', '--', ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value])],
    { encoding: 'utf8', env: { ...process.env, FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}` } },
  );
  return output.match(CODE_PATTERN)[0];
}

async function registerAccount(page: Page, code: string) {
  await enterRegistrationCode(page, code);
  await pressButton(page, 'Accept and continue');
  await fillField(page, 'E-mail', `${randomUUID()}@example.com`);
  await fillField(page, 'New password', TEST_PASSWORD);
  await pressButton(page, 'Create my account');
  await pickPortrait(page);
  await pressButton(page, 'Finish setup');
  await expect(page.getByRole('tablist')).toBeVisible();
}

test.beforeAll(() => writeAppConfig());

test('a new school goes from school:create to its first pickup', async ({ openDevice }) => {
  test.slow();
  const office = await openDevice(null);
  const checklist = office.getByRole('heading', { name: 'Get ready for your first pickup' });

  await test.step('the admin registers', async () => {
    await registerAccount(office, runSchoolCreate());
    await expect(checklist).toBeVisible();
  });

  await test.step('the admin imports the roster', async () => {
    await pressButton(office, /^Import your roster/);
    await pickFile(
      office,
      'Choose a file',
      createCsvFile(readFileSync('tests/fixtures/rosters/contact-rows.csv', 'utf8')),
    );
    await pressButton(office, 'Import 3 students');
    await expect(office.getByText('Roster imported')).toBeVisible();
  });

  const letter = await test.step("the admin prints a guardian's letter", async () => {
    await pressButton(office, 'Print registration letters');
    await fillField(office, 'Search by name', 'Colm Byrne');
    await pressButton(office, 'Print 1 letter');
    await pressButton(office, 'Issue code and print');
    await pressButton(office, 'Done');
    await pressButton(office, 'Back');
    return office.evaluate(() => window.bellgate.services.printer.printedDocuments.at(-1));
  });

  const guardian = await openDevice(null);
  const credentialId = await test.step('the guardian registers with the code in the letter', async () => {
    await registerAccount(guardian, letter.match(CODE_PATTERN)[0]);
    await openTab(guardian, 'Credential');
    const credentialIdPattern = /\d{4}[ -]\d{4}/;
    return (await guardian.getByText(credentialIdPattern).innerText()).match(credentialIdPattern)[0];
  });

  await test.step('the gate hands the student over', async () => {
    await pressButton(office, /^Make the first pickup/);
    await fillField(office, 'Type a code', credentialId);
    await office.keyboard.press('Enter');
    await expect(office.getByRole('dialog', { name: 'Family' }).getByRole('checkbox')).toHaveText([/Maeve O'Neil/]);
    await pressButton(office, 'Exit');
  });

  await openTab(guardian, 'Home');
  await expect(guardian.getByTestId('student-today')).toContainText('Colm Byrne');
  await office.goto('/');
  await expect(office.getByRole('group', { name: 'Gone home: 1' })).toBeVisible();
  await expect(checklist).toBeHidden();
});

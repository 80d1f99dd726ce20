import { tutorialsCollection } from '@/domain/help/tutorial';
import { createAdminCampus, runCommandAs, runCommandAsOtherAdmin } from '@/tests/support/school-life';
import { getOutput } from '@/tests/support/test-client';
import { readDocuments } from '@/tests/support/test-school';

let campus;
let input;

beforeAll(async () => {
  campus = await createAdminCampus();
  const fields = { title: 'Pickup', url: 'https://example.com/watch?v=1', roles: [] };
  input = { ...fields, ...getOutput(await campus.runCommand('saveTutorial', { ...fields, tutorialId: null })) };
});

describe('saveTutorial', () => {
  it('replaces the tutorial that tutorialId names', async () => {
    await campus.runCommand('saveTutorial', { ...input, title: 'Pickup line' });
    expect(await readDocuments(campus.school, tutorialsCollection)).toMatchObject([{ title: 'Pickup line' }]);
  });

  it.each(['http://example.com', 'tel:2025550100', 'https://', 'https://example.com@example.org', 'example.com'])(
    'refuses the url "%s"',
    async (url) => {
      expect(await campus.runCommand('saveTutorial', { ...input, url })).toMatchObject({ reason: 'invalidInput' });
    },
  );
});

describe.each(['saveTutorial', 'deleteTutorial'])('%s', (name) => {
  it('refuses a master', async () => {
    expect(await runCommandAs(campus.master, name, input)).toMatchObject({ reason: 'forbidden' });
  });

  it('refuses the admin of another school', async () => {
    expect(await runCommandAsOtherAdmin(name, input)).toMatchObject({ reason: 'notFound' });
  });
});

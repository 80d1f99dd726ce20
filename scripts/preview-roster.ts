import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { createRefusal, type Result } from '@/domain/commands/result';
import { planRoster, type RosterPlan, suggestSettings } from '@/domain/roster/plan-roster';
import type { PlannedFamily } from '@/domain/roster/planned-family';
import { MAX_ROSTER_BYTE_COUNT, readRosterTable } from '@/domain/roster/read-table';
import { createI18n } from '@/locales/create-i18n';

const { t } = createI18n('en');

function planRosterFile(filePath: string): Result<RosterPlan> {
  if (statSync(filePath).size > MAX_ROSTER_BYTE_COUNT) return createRefusal('rosterTooLarge');
  const table = readRosterTable(readFileSync(filePath));
  return table.isAccepted ? planRoster(table.output, suggestSettings(table.output)) : table;
}

/** Uses the lowest student id, so that the key does not depend on the order of the rows. */
function getFamilyKey({ students }: PlannedFamily): string {
  return `family-${students.map(({ externalId }) => externalId).sort()[0]}`;
}

function formatPreview({ families, errors }: RosterPlan): string {
  const students = families
    .flatMap((family) => family.students.map((student) => ({ ...student, familyKey: getFamilyKey(family) })))
    .sort((first, second) => first.rowNumber - second.rowNumber)
    .map(({ externalId, name, groupName, familyKey }) => ({ externalId, name, groupName, familyKey }));
  const relatives = families.flatMap((family) =>
    family.relatives.map(({ name, email, phone }, index) => ({
      name,
      email,
      phone: phone || null,
      role: index === 0 ? 'master' : 'relative',
      familyKey: getFamilyKey(family),
    })),
  );
  const messages = errors.map((error) => ({
    rowNumber: error.rowNumber,
    message: t(`roster.rowErrors.${error.cause}`, { replace: error }),
  }));
  return JSON.stringify({ students, relatives, errors: messages }, null, 2);
}

/** Returns the exit code. */
function printPreview([fileArgument, ...otherArguments]: string[]): number {
  if (fileArgument === undefined || otherArguments.length > 0) {
    console.error('Usage: npm run -s roster:preview -- FILE');
    return 2;
  }
  // npm runs a script in the package root. INIT_CWD is the directory in which it was called.
  const filePath = resolve(process.env.INIT_CWD ?? '', fileArgument);
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    console.error(`FILE (${filePath}) is not a file`);
    return 1;
  }

  const plan = planRosterFile(filePath);
  if (!plan.isAccepted) {
    console.error(t(`reasons.${plan.reason}`, { replace: plan.details }));
    return 1;
  }
  console.log(formatPreview(plan.output));
  for (const warning of plan.output.warnings)
    console.error(`Row ${warning.rowNumber}: ${t(`roster.rowErrors.${warning.cause}`, { replace: warning })}`);
  for (const { rowNumber, name, cause } of plan.output.omittedContacts)
    console.error(`Row ${rowNumber}: contact (${name}) is not imported. ${t(`roster.omissions.${cause}`)}`);
  return 0;
}

process.exitCode = printPreview(process.argv.slice(2));

import { parseArgs } from 'node:util';
import { z } from 'zod';
import { formatCode } from '@/domain/codes/code';
import { emailSchema, languageSchema, nameSchema } from '@/domain/database/fields';
import { DEFAULT_SCHOOL_POLICY, type School, schoolsCollection } from '@/domain/school/school';
import { createUser } from '@/functions/src/account/create-user';
import { issueRegistrationCode } from '@/functions/src/account/registration-code';
import { generateId } from '@/functions/src/codes/generate-code';
import { runTransaction } from '@/functions/src/database/document-store';
import { projectIdSchema, runScript, runWithFirestore, validateOptions } from './operator-script';

const USAGE = `Usage: npm run school:create -- --project ID --name NAME --time-zone IANA_NAME --admin-name NAME
         [--admin-email EMAIL] [--language en|es]`;

/** Rejects a UTC offset, which Node accepts and Hermes does not. */
function isTimeZoneName(timeZone: string): boolean {
  try {
    return /^[A-Z]/.test(new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

const optionsSchema = z.object({
  project: projectIdSchema,
  name: nameSchema,
  'time-zone': z.string().refine(isTimeZoneName, 'must be an IANA name, such as America/Mexico_City'),
  'admin-name': nameSchema,
  'admin-email': emailSchema.optional(),
  language: languageSchema,
});

async function createSchool(): Promise<void> {
  const { values } = parseArgs({
    options: {
      project: { type: 'string' },
      name: { type: 'string' },
      'time-zone': { type: 'string' },
      'admin-name': { type: 'string' },
      'admin-email': { type: 'string' },
      language: { type: 'string', default: 'en' },
    },
  });
  const options = validateOptions(optionsSchema, values);
  const now = Date.now();
  const school: School = {
    id: generateId(),
    name: options.name,
    timeZone: options['time-zone'],
    language: options.language,
    policy: DEFAULT_SCHOOL_POLICY,
    attendanceStatusVisible: true,
    privacyNotice: '',
    createdAt: now,
  };

  const registrationCode = await runWithFirestore(options.project, (firestore) =>
    runTransaction(firestore, school.id, async (store) => {
      store.set(schoolsCollection, school);
      const admin = await createUser(
        { store, school, now },
        { role: 'admin', name: options['admin-name'], email: options['admin-email'] ?? null },
      );
      return issueRegistrationCode(store, admin);
    }),
  );

  console.log(`Created ${school.name}
School id: ${school.id}
Admin: ${options['admin-name']}
Registration code: ${formatCode(registrationCode)}

The code is stored hashed and cannot be shown again. The admin registers with it in the app.`);
}

runScript(USAGE, createSchool);

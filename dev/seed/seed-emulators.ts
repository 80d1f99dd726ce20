import { backend, clearEmulators, writeAppConfig } from '@/dev/backend';
import { DEFAULT_SCHOOL_POLICY } from '@/domain/school/school';
import { DAY_MS } from '@/domain/time/duration';
import { buildSchool, getTimeZoneAtHour } from './builders';
import { FEATURE_SEEDERS } from './feature-seeders';
import { DEMO_SCHOOL_ID, OTHER_SCHOOL_ID, TEST_LOGINS, TEST_PASSWORD } from './logins';
import { createSeedContext } from './seed-context';
import { seedGateDay } from './seed-gate-day';
import { seedDemoPeople, seedOtherSchoolPeople } from './seed-people';

const DISMISSAL_HOUR = 14;

/** Replaces the emulators' data with two schools, in a time zone where dismissal is in progress. */
export async function seedEmulators(): Promise<void> {
  const now = Date.now();
  const schoolFields = { timeZone: getTimeZoneAtHour(DISMISSAL_HOUR, now), createdAt: now - 120 * DAY_MS };
  const policy = { ...DEFAULT_SCHOOL_POLICY, isRelativeAuthorizationEnabled: true };

  const demoSchool = createSeedContext(
    buildSchool({ ...schoolFields, id: DEMO_SCHOOL_ID, name: 'Maple Grove School', policy }),
    now,
  );
  seedDemoPeople(demoSchool);
  seedGateDay(demoSchool);
  for (const seedFeature of FEATURE_SEEDERS) await seedFeature(demoSchool);

  const otherSchool = createSeedContext(
    buildSchool({ ...schoolFields, id: OTHER_SCHOOL_ID, name: 'Harbor View School' }),
    now,
  );
  seedOtherSchoolPeople(otherSchool);

  await clearEmulators();
  await writeAppConfig();
  await demoSchool.flush();
  await otherSchool.flush();
  await Promise.all(
    Object.entries(TEST_LOGINS).map(([uid, { email }]) =>
      backend.auth.createUser({ uid, email, password: TEST_PASSWORD }),
    ),
  );
}

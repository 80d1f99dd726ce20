// Valid records with default values, for the seed, tests and benchmarks.
import type { User } from '@/domain/account/user';
import type { Authorization } from '@/domain/authorizations/authorization';
import { DEFAULT_SCHOOL_POLICY, type School } from '@/domain/school/school';
import type { Student } from '@/domain/school/student';
import { HOUR_MS, SECOND_MS } from '@/domain/time/duration';
import { devTokenSigner } from '@/dev/functions/dev-token-signer';
import { generateCode } from '@/functions/src/codes/generate-code';
import { computeSha256 } from '@/functions/src/codes/sha256';

type Fields<T, Required extends keyof T> = Pick<T, Required> & Partial<T>;

/** Returns a fixed-offset time zone whose local hour at `now` is `hour`, so that no demo or test meets midnight. */
export function getTimeZoneAtHour(hour: number, now: number): string {
  const offsetHours = ((hour - new Date(now).getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc/GMT name is the opposite of the offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

export function deriveCredentialId(userId: string): string {
  return String(10_000_000 + (Number.parseInt(computeSha256(userId).slice(0, 12), 16) % 90_000_000));
}

export function buildSchool(fields: Fields<School, 'id' | 'timeZone'>): School {
  return {
    name: 'Test School',
    language: 'en',
    policy: DEFAULT_SCHOOL_POLICY,
    attendanceStatusVisible: true,
    privacyNotice: '',
    createdAt: 0,
    ...fields,
  };
}

export function buildUser(fields: Fields<User, 'id' | 'schoolId' | 'role'>): User {
  return {
    familyId: null,
    status: 'active',
    name: `Test ${fields.role}`,
    relationship: null,
    email: null,
    phone: '(202) 555-0100',
    photoUrl: null,
    credentialId: deriveCredentialId(fields.id),
    qrSubjectId: `qr-${fields.id}`,
    nfcTagId: null,
    notifyEnabled: true,
    biometricEnabled: false,
    language: 'en',
    validUntil: null,
    foreignPickupUntil: null,
    sessionsValidAfter: 0,
    registeredAt: 0,
    isProfileComplete: true,
    createdAt: 0,
    ...fields,
  };
}

export function buildStudent(fields: Fields<Student, 'id'>): Student {
  return {
    familyId: null,
    externalId: null,
    status: 'enrolled',
    name: 'Test Student',
    photoUrl: null,
    groupId: null,
    exitScheduleId: null,
    mayLeaveAlone: false,
    qrSubjectId: `qr-${fields.id}`,
    nfcTagId: null,
    createdAt: 0,
    ...fields,
  };
}

/** Has a code and a QR unless `holderUserId` is given. Lasts 3 hours by default. */
export function buildAuthorization(
  fields: Fields<Authorization, 'id' | 'familyId' | 'studentIds' | 'createdBy' | 'validFrom'>,
): Authorization {
  const validTo = fields.validTo ?? fields.validFrom + 3 * HOUR_MS;
  const hasCode = !fields.holderUserId;
  return {
    kind: hasCode ? 'temporary' : 'carpool',
    personName: 'Grace Okafor',
    personPhotoUrl: null,
    holderUserId: null,
    code: hasCode ? generateCode() : null,
    qrToken: hasCode
      ? devTokenSigner.createToken({ type: 'pickup', id: fields.id, exp: Math.ceil(validTo / SECOND_MS) })
      : null,
    usedStudentIds: [],
    validTo,
    revokedAt: null,
    createdAt: fields.validFrom,
    ...fields,
  };
}

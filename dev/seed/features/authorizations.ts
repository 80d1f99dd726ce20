import { buildAuthorization } from '@/dev/seed/builders';
import { addPortrait, type SeedContext } from '@/dev/seed/seed-context';
import { usersCollection } from '@/domain/account/user';
import { type Authorization, authorizationsCollection } from '@/domain/authorizations/authorization';
import { getEndOfDay } from '@/domain/authorizations/validity';
import { addDays, getTimestamp } from '@/domain/time/school-time';
import { reservedCodesCollection } from '@/functions/src/codes/reserved-codes';

/** Codes of the Ruiz family, by status. */
export const SAMPLE_PICKUP_CODES = { active: '7KQM4XDP', used: 'H3TB9VWA', expired: 'R8CN2JFY', revoked: 'D5ZG6SEK' };

type SeededFields = Pick<Authorization, 'id' | 'studentIds' | 'validFrom'> & Partial<Authorization>;

const RUIZ_FIELDS = { familyId: 'ruiz', createdBy: 'elena' };

function addPickupCode(context: SeedContext, fields: SeededFields & { code: string }, hasLongHair: boolean): void {
  const personPhotoUrl = addPortrait(
    context,
    fields.id,
    { hasLongHair, age: 'adult' },
    { type: 'family', familyId: 'ruiz' },
  );
  context.set(authorizationsCollection, buildAuthorization({ ...RUIZ_FIELDS, personPhotoUrl, ...fields }));
  context.set(reservedCodesCollection, { id: fields.code });
}

function addHeldAuthorization(context: SeedContext, fields: SeededFields): void {
  const holder = context.list(usersCollection).find(({ id }) => id === fields.holderUserId);
  if (!holder) throw new Error(`The seed has no user with holderUserId (${fields.holderUserId})`);

  const authorization = buildAuthorization({ ...RUIZ_FIELDS, personName: holder.name, ...fields });
  context.set(authorizationsCollection, authorization);
  context.set(usersCollection, { ...holder, foreignPickupUntil: authorization.validTo });
}

export function seedAuthorizations(context: SeedContext): void {
  const { schoolDay, school, now } = context;
  const getDayTime = (dayOffset: number, time = '13:00'): number =>
    getTimestamp(addDays(schoolDay, dayOffset), time, school.timeZone);
  const { active, used, expired, revoked } = SAMPLE_PICKUP_CODES;
  const studentIds = ['sofia', 'mateo'];

  addPickupCode(
    context,
    {
      id: 'grace',
      personName: 'Grace Okafor',
      code: active,
      studentIds,
      validFrom: getDayTime(0),
      validTo: getDayTime(0, '18:00'),
    },
    true,
  );
  addPickupCode(
    context,
    {
      id: 'driver',
      kind: 'external',
      personName: 'Victor Lane',
      code: used,
      studentIds,
      usedStudentIds: studentIds,
      validFrom: getDayTime(-1),
    },
    false,
  );
  addPickupCode(
    context,
    { id: 'sitter', personName: 'Naomi Brooks', code: expired, studentIds: ['mateo'], validFrom: getDayTime(-4) },
    true,
  );
  addPickupCode(
    context,
    {
      id: 'coach',
      personName: 'Tom Ellis',
      code: revoked,
      studentIds: ['sofia'],
      validFrom: getDayTime(-9),
      revokedAt: getDayTime(-9, '13:20'),
    },
    false,
  );
  addHeldAuthorization(context, {
    id: 'carpool',
    holderUserId: 'adult-40-0',
    studentIds: ['sofia'],
    validFrom: getDayTime(1),
    createdAt: now,
  });
  addHeldAuthorization(context, {
    id: 'standing',
    kind: 'standing',
    holderUserId: 'adult-41-0',
    familyId: 'novak',
    createdBy: 'admin',
    studentIds: ['liam'],
    validFrom: getDayTime(-30),
    validTo: getEndOfDay(addDays(schoolDay, 120), school.timeZone),
  });
}

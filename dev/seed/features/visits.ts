import { devTokenSigner } from '@/dev/functions/dev-token-signer';
import { addPortrait, type SeedContext } from '@/dev/seed/seed-context';
import { accessEventsCollection, createAccessEvent } from '@/domain/gate/access-event';
import { campusPresencesCollection } from '@/domain/gate/campus-presence';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import { getTimestamp } from '@/domain/time/school-time';
import { visitsCollection } from '@/domain/visits/visit';
import { reservedCodesCollection } from '@/functions/src/codes/reserved-codes';

const SAMPLE_VISIT_CODES = { visitor: 'V7SK3TRA', supplier: 'F9DE4VRY' };

const VISIT_PLANS = [
  {
    id: 'visit-nurse',
    kind: 'visitor',
    name: 'Naomi Wells',
    organization: 'County Health Office',
    host: 'Diana Foster',
    purpose: 'Eyesight screening',
    hasLongHair: true,
    elapsedMs: 50 * MINUTE_MS,
  },
  {
    id: 'visit-delivery',
    kind: 'supplier',
    name: 'Carl Dawson',
    organization: 'Greenfield Produce',
    host: 'School kitchen',
    purpose: 'Fruit delivery',
    hasLongHair: false,
    elapsedMs: 15 * MINUTE_MS,
  },
] as const;

/** A visitor and a supplier, both on campus. */
export function seedVisits(context: SeedContext): void {
  const { now, school, schoolDay } = context;
  const validTo = getTimestamp(schoolDay, '18:00', school.timeZone);

  for (const { hasLongHair, elapsedMs, ...details } of VISIT_PLANS) {
    const { id, name: label } = details;
    const code = SAMPLE_VISIT_CODES[details.kind];
    const at = now - elapsedMs;
    context.set(reservedCodesCollection, { id: code });
    context.set(visitsCollection, {
      ...details,
      photoUrl: addPortrait(context, id, { hasLongHair, age: 'adult' }, { type: 'gate' }),
      code,
      qrToken: devTokenSigner.createToken({ type: 'visit', id, exp: validTo / SECOND_MS }),
      schoolDay,
      validTo,
      createdBy: 'staff',
      createdAt: at,
    });
    context.set(campusPresencesCollection, {
      id: getDailyRecordId(schoolDay, id),
      schoolDay,
      subjectType: 'visit',
      subjectId: id,
      label,
      isOnCampus: true,
      at,
    });
    context.set(
      accessEventsCollection,
      createAccessEvent({ id, type: 'entry', method: 'photo', visitId: id, label, staffId: 'staff', schoolDay, at }),
    );
  }
}

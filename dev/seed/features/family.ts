import { addStudent, addUser, type SeedContext } from '@/dev/seed/seed-context';
import { familiesCollection } from '@/domain/family/family';
import { HOUR_MS } from '@/domain/time/duration';
import { computeSha256 } from '@/functions/src/codes/sha256';
import { LINK_CODE_VALIDITY_MS, linkCodesCollection } from '@/functions/src/family/link-code';

/** Links Emilia Soto, who has no family and no photo. */
export const SAMPLE_LINK_CODE = 'K7PD3WMX';

function addPendingRelative(context: SeedContext): void {
  const family = context.list(familiesCollection).find(({ id }) => id === 'ruiz');
  if (!family) throw new Error('The seed has no family with the id "ruiz"');

  const joinedAt = context.now - HOUR_MS;
  const relative = addUser(
    context,
    {
      id: 'pablo',
      name: 'Pablo Medina',
      role: 'relative',
      relationship: 'uncle',
      status: 'pending',
      familyId: family.id,
      notifyEnabled: false,
      createdAt: joinedAt,
      registeredAt: joinedAt,
    },
    { hasLongHair: false, age: 'adult', familyKey: family.name },
  );
  context.set(familiesCollection, { ...family, memberIds: [...family.memberIds, relative.id] });
}

function addUnlinkedStudent(context: SeedContext): void {
  const student = addStudent(
    context,
    { id: 'emilia', name: 'Emilia Soto', groupId: 'group-3a', exitScheduleId: 'regular' },
    null,
  );
  context.set(linkCodesCollection, {
    id: computeSha256(SAMPLE_LINK_CODE),
    schoolId: context.school.id,
    studentId: student.id,
    expiresAt: context.now + LINK_CODE_VALIDITY_MS,
  });
}

export function seedFamily(context: SeedContext): void {
  addPendingRelative(context);
  addUnlinkedStudent(context);
}

import { PALETTE } from '@/constants/theme';
import type { User } from '@/domain/account/user';
import { familiesCollection } from '@/domain/family/family';
import { exitSchedulesCollection } from '@/domain/school/exit-schedule';
import { groupsCollection } from '@/domain/school/group';
import { islandsCollection } from '@/domain/school/island';
import { normalizeSearchText } from '@/domain/text/search';
import { DAY_MS } from '@/domain/time/duration';
import { type FamilyPlan, FEMALE_RELATIONSHIPS, generateFamilies, GROUP_NAMES, NAMED_FAMILIES } from './demo-families';
import { TEST_LOGINS } from './logins';
import { createRandom } from './random';
import { addStudent, addUser, type SeedContext } from './seed-context';

const NFC_TAG_IDS: Record<string, string> = {
  elena: '04A25B1C7F6080',
  rosa: '04D19E227F6081',
  sofia: '04C3710A7F6082',
  daniel: 'E00401007E113CAD',
};

function getGroupId(groupName: string): string {
  return `group-${groupName.replace(' ', '').toLowerCase()}`;
}

function getExitScheduleId(grade: number): string {
  if (grade <= 2) return 'early';
  return grade <= 5 ? 'regular' : 'late';
}

function getContactFields(userId: string): Pick<User, 'email' | 'phone' | 'nfcTagId'> {
  const email = Object.entries(TEST_LOGINS).find(([loginId]) => loginId === userId)?.[1].email ?? null;
  return {
    email,
    phone: `(202) 555-0${100 + createRandom(userId).getInteger(100)}`,
    nfcTagId: NFC_TAG_IDS[userId] ?? null,
  };
}

function addFamily(context: SeedContext, { surname, adults, students }: FamilyPlan): void {
  const familyId = normalizeSearchText(surname);
  const memberIds = adults.map(({ id }) => id);

  adults.forEach((adult, index) => {
    if (index === 0)
      context.set(familiesCollection, { id: familyId, name: surname, masterUserId: adult.id, memberIds });
    const contact = getContactFields(adult.id);
    // Only the test logins have a Firebase Auth account.
    const registration = contact.email ? {} : { registeredAt: null, isProfileComplete: false };
    addUser(
      context,
      {
        ...adult,
        ...contact,
        ...registration,
        familyId,
        role: index === 0 ? 'master' : 'relative',
        notifyEnabled: index < 2,
      },
      {
        hasLongHair: FEMALE_RELATIONSHIPS.includes(adult.relationship),
        age: adult.relationship.startsWith('grand') ? 'senior' : 'adult',
        familyKey: surname,
      },
    );
  });

  for (const { id, name, groupName, hasLongHair } of students) {
    const grade = Number.parseInt(groupName, 10);
    addStudent(
      context,
      {
        id,
        name,
        familyId,
        groupId: getGroupId(groupName),
        exitScheduleId: getExitScheduleId(grade),
        mayLeaveAlone: grade === 6,
        nfcTagId: NFC_TAG_IDS[id] ?? null,
      },
      { hasLongHair, age: 'child', familyKey: surname },
    );
  }
}

function addEmployee(
  context: SeedContext,
  fields: Pick<User, 'id' | 'role' | 'name'> & Partial<User>,
  hasLongHair: boolean,
): void {
  addUser(context, { ...getContactFields(fields.id), ...fields }, { hasLongHair, age: 'adult' });
}

function addSchoolStructure(context: SeedContext, groupNames: readonly string[]): void {
  for (const name of groupNames) context.set(groupsCollection, { id: getGroupId(name), name });
  context.set(exitSchedulesCollection, { id: 'early', time: '13:30', colorHex: PALETTE.pink });
  context.set(exitSchedulesCollection, { id: 'regular', time: '15:00', colorHex: PALETTE.teal });
  context.set(exitSchedulesCollection, { id: 'late', time: '16:00', colorHex: PALETTE.indigo });
  context.set(islandsCollection, { id: 'blue', name: 'Blue', colorHex: PALETTE.blue });
}

export function seedDemoPeople(context: SeedContext): void {
  addSchoolStructure(context, GROUP_NAMES);
  context.set(islandsCollection, { id: 'green', name: 'Green', colorHex: PALETTE.green });
  context.set(islandsCollection, { id: 'purple', name: 'Purple', colorHex: PALETTE.purple });
  context.set(islandsCollection, { id: 'teal', name: 'Teal', colorHex: PALETTE.teal });
  for (const family of [...NAMED_FAMILIES, ...generateFamilies()]) addFamily(context, family);
  addEmployee(context, { id: 'staff', role: 'staff', name: 'Marcus Reed' }, false);
  addEmployee(context, { id: 'viewer', role: 'viewer', name: 'Tessa Long' }, true);
  addEmployee(context, { id: 'admin', role: 'admin', name: 'Diana Foster' }, true);
  addEmployee(
    context,
    { id: 'supplier', role: 'temporary', name: 'Joel Baker', validUntil: context.now + 30 * DAY_MS },
    false,
  );
}

export function seedOtherSchoolPeople(context: SeedContext): void {
  addSchoolStructure(context, ['3 A']);
  addFamily(context, {
    surname: 'Berg',
    adults: [{ id: 'ingrid', name: 'Ingrid Berg', relationship: 'mother' }],
    students: [{ id: 'lars', name: 'Lars Berg', groupName: '3 A', hasLongHair: false }],
  });
  addEmployee(context, { id: 'otherStaff', role: 'staff', name: 'Owen Clark' }, false);
  addEmployee(context, { id: 'otherAdmin', role: 'admin', name: 'Ruth Allen' }, true);
}

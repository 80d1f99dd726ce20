import { createRandom } from '@/dev/seed/random';
import type { SeedContext } from '@/dev/seed/seed-context';
import { familiesCollection } from '@/domain/family/family';
import { addressesCollection } from '@/domain/records/address';
import {
  BLOOD_TYPES,
  createEmptyMedicalSection,
  medicalRecordsCollection,
  type MedicalSection,
} from '@/domain/records/medical-record';
import { studentsCollection } from '@/domain/school/student';
import { DAY_MS } from '@/domain/time/duration';

const STREET_NAMES = ['Alder Street', 'Birch Avenue', 'Cedar Lane', 'Juniper Road', 'Willow Court'];

const MEDICAL_DETAILS: Record<string, Partial<MedicalSection>> = {
  sofia: { bloodType: 'O+', allergies: 'Peanuts. Her auto-injector is in the nurse’s office.' },
  mateo: { bloodType: 'A+', conditions: 'Mild asthma. He carries an inhaler in his backpack.' },
  arjun: { allergies: 'Penicillin' },
};

/** Every family but Kim, whose forms start empty, has an address and a medical record. */
export function seedRecords(context: SeedContext): void {
  const students = context.list(studentsCollection);
  for (const { id } of context.list(familiesCollection).filter((family) => family.id !== 'kim')) {
    const random = createRandom(`records:${id}`);
    const savedAt = context.now - (10 + random.getInteger(90)) * DAY_MS;
    const street = `${100 + random.getInteger(900)} ${random.pickItem(STREET_NAMES)}`;
    const sections = students
      .filter(({ familyId }) => familyId === id)
      .map((student) => ({
        ...createEmptyMedicalSection(student.id),
        bloodType: random.pickItem(BLOOD_TYPES),
        ...MEDICAL_DETAILS[student.id],
      }));
    const emergencyPhone = `(202) 555-0${100 + random.getInteger(100)}`;
    context.set(addressesCollection, { id, street, city: 'Maple Grove', zip: '20011', savedAt });
    context.set(medicalRecordsCollection, { id, emergencyPhone, sections, savedAt });
  }
}

import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { createOptionalTextSchema, idSchema, phoneSchema, timestampSchema } from '@/domain/database/fields';
import { MAX_FAMILY_STUDENT_COUNT } from '@/domain/family/family';

const MAX_MEDICAL_TEXT_LENGTH = 500;

export const BLOOD_TYPES = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-', 'unknown'] as const;

export const medicalSectionSchema = z.object({
  studentId: idSchema,
  bloodType: z.enum(BLOOD_TYPES, 'required'),
  allergies: createOptionalTextSchema(MAX_MEDICAL_TEXT_LENGTH),
  conditions: createOptionalTextSchema(MAX_MEDICAL_TEXT_LENGTH),
});
export type MedicalSection = z.infer<typeof medicalSectionSchema>;

export const medicalRecordFormSchema = z.object({
  emergencyPhone: phoneSchema,
  sections: z
    .array(medicalSectionSchema)
    .max(MAX_FAMILY_STUDENT_COUNT, 'tooMany')
    .refine((sections) => new Set(sections.map(({ studentId }) => studentId)).size === sections.length, 'invalid'),
});

/** `id` is the family's id. */
const medicalRecordSchema = medicalRecordFormSchema.extend({ id: idSchema, savedAt: timestampSchema });
export type MedicalRecord = z.infer<typeof medicalRecordSchema>;
export const medicalRecordsCollection = defineCollection('medicalRecords', medicalRecordSchema);

export function findMedicalSection(record: MedicalRecord | null, studentId: string): MedicalSection | null {
  return record?.sections.find((section) => section.studentId === studentId) ?? null;
}

export function createEmptyMedicalSection(studentId: string): MedicalSection {
  return { studentId, bloodType: 'unknown', allergies: '', conditions: '' };
}

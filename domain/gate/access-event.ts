import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, schoolDaySchema, timestampSchema } from '@/domain/database/fields';

export const accessMethodSchema = z.enum(['qr', 'nfc', 'manual', 'photo']);
export type AccessMethod = z.infer<typeof accessMethodSchema>;

export const accessEventSchema = z.object({
  id: idSchema,
  /** A release is a `handover`, or an `exit` when the student leaves alone. */
  type: z.enum(['entry', 'exit', 'handover', 'event', 'cancellation']),
  method: accessMethodSchema,
  studentId: idSchema.nullable(),
  /** The student's family. */
  familyId: idSchema.nullable(),
  personId: idSchema.nullable(),
  authorizationId: idSchema.nullable(),
  visitId: idSchema.nullable(),
  routeId: idSchema.nullable(),
  /** The name of a person with no account, of a route or of a school event. Account holders appear only by id. */
  label: z.string().nullable(),
  foreign: z.boolean(),
  cancelledEventId: idSchema.nullable(),
  cancelReason: z.string().nullable(),
  /** The staff member who acted. */
  staffId: idSchema,
  /** The staff member whose session sent the operation. */
  submittedBy: idSchema,
  /** `studentId`, `personId` and `staffId`, for `array-contains` filters. */
  participantIds: z.array(idSchema),
  isAcceptedOffline: z.boolean(),
  hasConflict: z.boolean(),
  schoolDay: schoolDaySchema,
  at: timestampSchema,
});
export type AccessEvent = z.infer<typeof accessEventSchema>;
export const accessEventsCollection = defineCollection('accessEvents', accessEventSchema);

type RequiredField = 'id' | 'type' | 'method' | 'staffId' | 'schoolDay' | 'at';

export function createAccessEvent(fields: Pick<AccessEvent, RequiredField> & Partial<AccessEvent>): AccessEvent {
  return {
    studentId: null,
    familyId: null,
    personId: null,
    authorizationId: null,
    visitId: null,
    routeId: null,
    label: null,
    foreign: false,
    cancelledEventId: null,
    cancelReason: null,
    submittedBy: fields.staffId,
    isAcceptedOffline: false,
    hasConflict: false,
    ...fields,
    participantIds: [fields.studentId, fields.personId, fields.staffId].filter((id) => typeof id === 'string'),
  };
}

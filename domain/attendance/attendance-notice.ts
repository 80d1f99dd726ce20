import { z } from 'zod';
import { FAMILY_ROLES, hasRole, type User } from '@/domain/account/user';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, nameSchema, schoolDaySchema, timestampSchema } from '@/domain/database/fields';
import { mediaUrlSchema, mimeTypeSchema } from '@/domain/media/media';
import type { School } from '@/domain/school/school';

export const NOTICE_KINDS = ['absence', 'lateArrival', 'earlyExit'] as const;
export const noticeKindSchema = z.enum(NOTICE_KINDS, 'required');
export type NoticeKind = z.infer<typeof noticeKindSchema>;

/** The fields that a notice shares with its outcome. */
const noticeSummarySchema = z.object({
  /** `getNoticeId(notice)`. */
  id: idSchema,
  studentId: idSchema,
  /** A copy, because a family cannot read a student who has moved to another family. */
  studentName: nameSchema,
  familyId: idSchema.nullable(),
  date: schoolDaySchema,
  kind: noticeKindSchema,
});
export type NoticeSummary = z.infer<typeof noticeSummarySchema>;

const justificationSchema = z.object({ url: mediaUrlSchema, mime: mimeTypeSchema, sentAt: timestampSchema });
export type Justification = z.infer<typeof justificationSchema>;

const attendanceNoticeSchema = noticeSummarySchema.extend({
  /** Empty for none. */
  note: z.string(),
  /** A review never changes the notice, so the notice reveals no outcome. */
  status: z.enum(['pending', 'justified']),
  justification: justificationSchema.nullable(),
  createdBy: idSchema,
  createdAt: timestampSchema,
});
export type AttendanceNotice = z.infer<typeof attendanceNoticeSchema>;
export const attendanceNoticesCollection = defineCollection('attendanceNotices', attendanceNoticeSchema);

/** A separate document with the notice's id, so that the rules can hide it from the family. */
const attendanceOutcomeSchema = noticeSummarySchema.extend({
  /** `justified` until an admin reviews the justification. */
  status: z.enum(['justified', 'accepted', 'rejected']),
  rejectionReason: z.string().nullable(),
  reviewedAt: timestampSchema.nullable(),
});
export type AttendanceOutcome = z.infer<typeof attendanceOutcomeSchema>;
export const attendanceOutcomesCollection = defineCollection('attendanceOutcomes', attendanceOutcomeSchema);

export type NoticeStatus = AttendanceNotice['status'] | AttendanceOutcome['status'];

/** Deterministic, so that a student has at most one notice of each kind per day. */
export function getNoticeId({ date, studentId, kind }: Pick<NoticeSummary, 'date' | 'studentId' | 'kind'>): string {
  return `${date}_${studentId}_${kind}`;
}

export function createUnreviewedOutcome(notice: NoticeSummary): AttendanceOutcome {
  return { ...noticeSummarySchema.parse(notice), status: 'justified', rejectionReason: null, reviewedAt: null };
}

/** `visibleOutcome` is null when the notice has no outcome or the reader may not see it. */
export function getNoticeStatus(notice: AttendanceNotice, visibleOutcome: AttendanceOutcome | null): NoticeStatus {
  return visibleOutcome?.status ?? notice.status;
}

/** Mirrors the `attendanceOutcomes` rule in firestore.rules. */
export function canReadOutcomes(user: User, school: School): boolean {
  return user.role === 'admin' || (hasRole(user, FAMILY_ROLES) && school.attendanceStatusVisible);
}

/** Staff can delete their own notice until the family answers it. An admin can delete any. */
export function canDeleteNotice(user: User, notice: AttendanceNotice): boolean {
  return user.role === 'admin' || (notice.createdBy === user.id && notice.status === 'pending');
}

import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import {
  boardingPass,
  buildRestriction,
  carpool,
  master,
  NOW,
  pickupCode,
  relative,
  SCHOOL_DAY,
  staff,
  stranger,
  student,
} from '@/tests/support/gate-fixtures';
import { evaluateRelease } from './evaluate-release';
import { createReceiverRef } from './receiver';
import { addTransition, createInitialStatus } from './student-status';

const buildUserFields = (user, fields = {}) => ({ receiver: { type: 'relative', user: { ...user, ...fields } } });
const buildCodeFields = (fields = {}) => ({
  receiver: { type: 'authorization', authorization: { ...pickupCode, ...fields }, holder: null },
});
const buildCarpoolFields = (holder) => ({ receiver: { type: 'authorization', authorization: carpool, holder } });
const buildRouteFields = (pass) => ({
  receiver: { type: 'route', routeId: 'north', routeName: '', boardingPass: pass },
});
const buildAloneFields = (status = null, familyId = student.familyId) => ({
  receiver: { type: 'alone', exitValidation: status && { status, familyId } },
});

const buildEntry = (at) => ({ type: 'entry', accessEventId: 'entry', at });
const buildRelease = (at) => ({
  type: 'release',
  accessEventId: 'release',
  at,
  receiverRef: createReceiverRef(buildUserFields(relative).receiver),
});
const buildStatusFields = (...transitions) => ({
  status: transitions.reduce(addTransition, createInitialStatus(student, SCHOOL_DAY)),
});

function evaluateWith(fields) {
  const defaults = { student, restriction: null, acknowledgedIds: [], scannedAt: NOW, releasedAt: NOW };
  return evaluateRelease({ ...defaults, ...buildStatusFields(), ...buildUserFields(master), ...fields });
}

it.each([
  ['the master, with no entry today', {}],
  ['a relative', buildUserFields(relative)],
  ['a pickup code', buildCodeFields()],
  ['a pickup code at validFrom', buildCodeFields({ validFrom: NOW })],
  [
    'a pickup code that expired after the scan',
    { ...buildCodeFields({ validTo: NOW + 1 }), releasedAt: NOW + HOUR_MS },
  ],
  ['a pickup code that was used for a sibling', buildCodeFields({ usedStudentIds: ['mateo'] })],
  ['a carpool holder', buildCarpoolFields(stranger)],
  ['a student who may leave alone', { ...buildAloneFields(), student: { ...student, mayLeaveAlone: true } }],
  ['an approved lone exit', buildAloneFields('approved')],
  ['the assigned route', buildRouteFields(boardingPass)],
  ['a student who entered again', buildStatusFields(buildRelease(NOW - 2), buildEntry(NOW - 1))],
  ['a relative while another is restricted', { restriction: buildRestriction(student, relative.id) }],
  [
    'a pickup code once a restricted account is acknowledged',
    { ...buildCodeFields(), restriction: buildRestriction(student, relative.id), acknowledgedIds: ['person'] },
  ],
  ['an acknowledged restriction', { restriction: buildRestriction(student, null), acknowledgedIds: ['person'] }],
])('accepts %s', (_, fields) => {
  expect(evaluateWith(fields)).toBeNull();
});

it.each([
  ['a pending relative', 'accountInactive', buildUserFields(relative, { status: 'pending' })],
  ['a suspended relative', 'accountInactive', buildUserFields(relative, { status: 'suspended' })],
  ['a deleted relative', 'accountInactive', buildUserFields(relative, { status: 'deleted' })],
  ['an account at validUntil', 'accountInactive', buildUserFields(relative, { validUntil: NOW })],
  ['another family', 'notAuthorized', buildUserFields(stranger)],
  ['staff with the same familyId', 'notAuthorized', buildUserFields(staff, { familyId: student.familyId })],
  [
    'an adult and a student who both have no family',
    'notAuthorized',
    { ...buildUserFields(master, { familyId: null }), student: { ...student, familyId: null } },
  ],
  ['a code for another student', 'notAuthorized', buildCodeFields({ studentIds: ['mateo'] })],
  ['a code of a previous family', 'notAuthorized', buildCodeFields({ familyId: 'kim' })],
  ['a code revoked after the scan', 'authorizationRevoked', buildCodeFields({ revokedAt: NOW + 1 })],
  ['a code at validTo', 'authorizationExpired', buildCodeFields({ validTo: NOW })],
  ['a code before validFrom', 'authorizationNotStarted', buildCodeFields({ validFrom: NOW + 1 })],
  ['a code that was used for this student', 'authorizationUsed', buildCodeFields({ usedStudentIds: [student.id] })],
  ['a suspended carpool holder', 'accountInactive', buildCarpoolFields({ ...stranger, status: 'suspended' })],
  ['a carpool without its holder', 'accountInactive', buildCarpoolFields(null)],
  ['a lone exit with no validation', 'validationRequired', buildAloneFields()],
  ['a pending validation', 'validationRequired', buildAloneFields('pending')],
  ['a used validation', 'validationRequired', buildAloneFields('used')],
  ['the approval of a previous family', 'validationRequired', buildAloneFields('approved', 'kim')],
  ['a denied validation', 'validationDenied', buildAloneFields('denied')],
  ['a student with no pass', 'wrongRoute', buildRouteFields(null)],
  ['another route', 'wrongRoute', buildRouteFields({ ...boardingPass, routeId: 'south' })],
  ['an expired pass', 'tokenExpired', buildRouteFields({ ...boardingPass, validTo: NOW })],
  ['a withdrawn student', 'studentWithdrawn', { student: { ...student, status: 'withdrawn' } }],
  ['a restricted master', 'receiverRestricted', { restriction: buildRestriction(student, master.id) }],
  [
    'a restricted carpool holder',
    'receiverRestricted',
    { ...buildCarpoolFields(stranger), restriction: buildRestriction(student, stranger.id) },
  ],
  [
    'a restricted and suspended relative',
    'receiverRestricted',
    { ...buildUserFields(relative, { status: 'suspended' }), restriction: buildRestriction(student, relative.id) },
  ],
  [
    'a pickup code while an account is restricted',
    'acknowledgementRequired',
    { ...buildCodeFields(), restriction: buildRestriction(student, relative.id) },
  ],
  [
    'a relative who is newer than the restriction of an account',
    'acknowledgementRequired',
    { ...buildUserFields(master, { createdAt: 1 }), restriction: buildRestriction(student, relative.id) },
  ],
  ['an unacknowledged restriction', 'acknowledgementRequired', { restriction: buildRestriction(student, null) }],
  ['a repeat within 2 minutes', 'alreadyRegistered', buildStatusFields(buildRelease(NOW - 2 * MINUTE_MS + 1))],
  ['a repeat after 2 minutes', 'alreadyReleased', buildStatusFields(buildRelease(NOW - 2 * MINUTE_MS))],
  ['a replay that precedes another release', 'alreadyReleased', buildStatusFields(buildRelease(NOW + HOUR_MS))],
])('refuses %s with %s', (_, expectedReason, fields) => {
  expect(evaluateWith(fields)?.reason).toBe(expectedReason);
});

it('says who collected a student who has left, and when', () => {
  expect(evaluateWith(buildStatusFields(buildRelease(NOW - HOUR_MS))).details).toMatchObject({
    receiverName: 'Daniel Ruiz',
    at: NOW - HOUR_MS,
  });
});

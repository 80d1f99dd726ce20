import { devTokenSigner } from '@/dev/functions/dev-token-signer';
import {
  BASE_RECORDS,
  boardingPass,
  master,
  mergeRecords,
  NOW,
  pickupCode,
  QR_PUBLIC_KEY,
  relative,
  sibling,
  student,
  visit,
} from '@/tests/support/gate-fixtures';
import { identifySubject, listNamedSubjects } from './identify-subject';

const buildQrProof = (type, id) => ({
  method: 'qr',
  qrToken: devTokenSigner.createToken({ type, id, exp: NOW / 1000 + 60 }),
});

it.each([
  ['a credential', buildQrProof('credential', master.qrSubjectId), { subject: { user: master } }],
  ['a credential id', { method: 'manual', code: master.credentialId }, { subject: { user: master } }],
  ['a student card', buildQrProof('student', student.qrSubjectId), { subject: { student } }],
  ['a boarding pass', buildQrProof('pass', boardingPass.code), { subject: { student } }],
  ['a boarding pass code', { method: 'manual', code: boardingPass.code }, { subject: { student } }],
  ['a tag', { method: 'nfc', tagId: student.nfcTagId }, { subject: { student } }],
  ['a visit code', { method: 'manual', code: visit.code }, { subject: { visit } }],
  ['a pickup QR', { method: 'qr', qrToken: pickupCode.qrToken }, { status: 'needsLookup' }],
  ['a student card that carries an adult’s id', buildQrProof('student', master.qrSubjectId), { reason: 'codeUnknown' }],
  ['an unknown credential id', { method: 'manual', code: '00000000' }, { reason: 'codeUnknown' }],
  ['an unknown tag', { method: 'nfc', tagId: '04FFFFFF' }, { reason: 'tagUnknown' }],
])('identifySubject resolves %s', (_, proof, expected) => {
  expect(identifySubject(BASE_RECORDS, proof, QR_PUBLIC_KEY, NOW)).toMatchObject(expected);
});

it('listNamedSubjects keeps a suspended account and omits deleted and withdrawn people', () => {
  const records = mergeRecords(BASE_RECORDS, {
    users: [
      { ...master, status: 'suspended' },
      { ...relative, status: 'deleted' },
    ],
    students: [{ ...sibling, status: 'withdrawn' }],
  });

  expect(listNamedSubjects(records).map(({ id }) => id)).toEqual(['elena', 'hana', 'visit', 'sofia', 'staff']);
});

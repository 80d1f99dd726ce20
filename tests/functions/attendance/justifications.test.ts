import { attendanceOutcomesCollection } from '@/domain/attendance/attendance-notice';
import { getOutput } from '@/tests/support/test-client';
import { createOversizedPdfBytes, EXECUTABLE_BYTES } from '@/tests/support/test-documents';
import { createAttendanceFixture } from './attendance-fixture';

const ACCEPTANCE = { status: 'accepted' };
const REJECTION = { status: 'rejected', reason: 'Not signed' };

let fixture;
let notice;

describe('with attendanceStatusVisible on', () => {
  beforeAll(async () => {
    fixture = await createAttendanceFixture();
  });

  describe('a sent justification', () => {
    beforeAll(async () => {
      notice = await fixture.createJustifiedNotice();
    });

    it('makes the notice justified', () => {
      expect(notice).toMatchObject({ status: 'justified', justification: { mime: 'application/pdf' } });
    });

    it('notifies the admins', async () => {
      expect(await fixture.readNotificationTitles(fixture.admin, notice.id)).toEqual(['A justification to review']);
    });

    it.each(['master', 'relative', 'admin'])('is served to %s', async (caller) => {
      expect((await fixture.clients[caller].mediaStore.get(notice.justification.url)).isAccepted).toBe(true);
    });

    it.each(['otherMaster', 'staff', 'otherSchoolAdmin'])('is hidden from %s', async (caller) => {
      expect(await fixture.clients[caller].mediaStore.get(notice.justification.url)).toMatchObject({
        reason: 'fileNotFound',
      });
    });

    it.each([
      ['sendJustification', 'relative', 'forbidden'],
      ['sendJustification', 'otherMaster', 'notFound'],
      ['sendJustification', 'otherSchoolAdmin', 'forbidden'],
      ['reviewJustification', 'master', 'forbidden'],
      ['reviewJustification', 'staff', 'forbidden'],
      ['reviewJustification', 'otherSchoolAdmin', 'notFound'],
    ])('refuses %s from %s with %s', async (commandName, caller, reason) => {
      const input = { noticeId: notice.id, justificationUrl: notice.justification.url, decision: ACCEPTANCE };

      expect(await fixture.clients[caller].api.runCommand(commandName, input)).toMatchObject({ reason });
    });
  });

  describe('a review', () => {
    beforeEach(async () => {
      notice = await fixture.createJustifiedNotice();
    });

    it.each([ACCEPTANCE, REJECTION])('tells the family that it was $status', async (decision) => {
      await fixture.reviewNotice(notice, decision);

      expect(await fixture.readNotificationTitles(fixture.master, notice.id)).toContain(
        `Sofía's justification was ${decision.status}`,
      );
    });

    it('restarts when the family replaces a rejected file', async () => {
      await fixture.reviewNotice(notice, REJECTION);

      await fixture.sendJustification(notice.id);

      expect(await fixture.readOutcome(notice.id)).toMatchObject({ status: 'justified', rejectionReason: null });
    });

    it('prevents the replacement of an accepted file', async () => {
      await fixture.reviewNotice(notice, ACCEPTANCE);

      expect(await fixture.sendJustification(notice.id)).toMatchObject({ reason: 'justificationAlreadyAccepted' });
    });

    it('is refused for a file that the family has since replaced', async () => {
      await fixture.sendJustification(notice.id);

      expect(await fixture.reviewNotice(notice, ACCEPTANCE)).toMatchObject({ reason: 'justificationReplaced' });
    });
  });

  describe("an upload that skips the device's check", () => {
    async function postJustification(bytes) {
      const { auth, functions } = fixture.clients.master.clients;
      const response = await functions.post('handleMediaRequest', bytes, {
        params: { kind: 'justification' },
        headers: { Authorization: `Bearer ${await auth.currentUser.getIdToken()}`, 'Content-Type': 'application/pdf' },
      });
      return response.data;
    }

    it('is refused at 11 MB', async () => {
      expect(await postJustification(await createOversizedPdfBytes())).toMatchObject({ reason: 'fileTooLarge' });
    });

    it('is refused for an executable that is labelled as a PDF', async () => {
      expect(await postJustification(EXECUTABLE_BYTES)).toMatchObject({ reason: 'fileTypeNotAllowed' });
    });
  });
});

describe.each([ACCEPTANCE, REJECTION])('with attendanceStatusVisible off and the outcome $status', (decision) => {
  beforeAll(async () => {
    fixture = await createAttendanceFixture({ attendanceStatusVisible: false });
  });

  beforeEach(async () => {
    notice = await fixture.createJustifiedNotice();
    getOutput(await fixture.reviewNotice(notice, decision));
  });

  it('leaves the notice unchanged', async () => {
    expect(await fixture.readNotice(notice.id)).toEqual(notice);
  });

  it('sends the family no notification of the outcome', async () => {
    expect(await fixture.readNotificationTitles(fixture.master, notice.id)).toEqual(['Attendance notice for Sofía']);
  });

  it('denies the family a read of the outcome', async () => {
    const query = fixture.clients.master.database.fetchQuery(attendanceOutcomesCollection, fixture.school.id, {
      where: [['familyId', '==', fixture.family.id]],
    });

    await expect(query).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('accepts another file, so that no refusal reveals the outcome', async () => {
    expect(await fixture.sendJustification(notice.id)).toMatchObject({ isAccepted: true });
  });
});

import { buildStudent } from '@/dev/seed/builders';
import { createInitialStatus, updateStatus } from '@/domain/gate/student-status';
import { getRequestProgress } from './request-progress';

const SCHOOL_DAY = '2027-01-11';
const request = {
  id: 'request',
  familyId: 'ruiz',
  userId: 'elena',
  schoolDay: SCHOOL_DAY,
  studentIds: ['sofia'],
  createdAt: 1000,
};
const initialStatus = createInitialStatus(buildStudent({ id: 'sofia', familyId: 'ruiz' }), SCHOOL_DAY);

const getProgress = (statusUpdate, entries = []) =>
  getRequestProgress(request, [updateStatus(initialStatus, statusUpdate)], entries);
const buildEntry = (userId: string) => ({ studentId: 'sofia', islandId: 'blue', receiverRef: { userId } });

it('is waiting until staff queue the student', () => {
  expect(getProgress({})).toMatchObject({ stage: 'waiting', studentIds: ['sofia'] });
});

it('has the island once the student is queued for the requester', () => {
  expect(getProgress({ carouselEntryId: 'entry' }, [buildEntry('elena')])).toMatchObject({
    stage: 'queued',
    islandId: 'blue',
  });
});

it('is null when the student is queued for another person', () => {
  expect(getProgress({ carouselEntryId: 'entry' }, [buildEntry('daniel')])).toBeNull();
});

it('stays null when a delivered student enters again', () => {
  expect(
    getProgress({
      transitions: [
        { type: 'release', at: 2000 },
        { type: 'entry', at: 3000 },
      ],
    }),
  ).toBeNull();
});

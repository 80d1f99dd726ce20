import { act, render, screen } from '@testing-library/react-native';
import { Photo } from '@/components/ui/photo';
import { buildStudent } from '@/dev/seed/builders';
import { EMPTY_GATE_RECORDS, indexById } from '@/domain/gate/gate-records';
import { addTransition, createInitialStatus } from '@/domain/gate/student-status';
import { useStudentLog } from '@/hooks/student-log/use-student-log';
import { EMPTY_LOG_FILTER } from '@/hooks/student-log/use-student-log-filter';
import { NOW, SCHOOL_DAY } from '@/tests/support/gate-fixtures';
import { createGateWrapper } from '@/tests/support/gate-wrapper';
import { StudentLogList } from './student-log-list';

// Each row renders one Photo, so the calls identify the rows that rendered.
jest.mock('@/components/ui/photo', () => ({ Photo: jest.fn(() => null) }));

const students = Array.from({ length: 5000 }, (_, index) =>
  buildStudent({ id: `s${index}`, name: `Student ${index}` }),
);

const openSheet = jest.fn();
const getRenderedNames = () => [...new Set(Photo.mock.calls.map(([{ name }]) => name))];

function StudentLog() {
  return <StudentLogList items={useStudentLog('', EMPTY_LOG_FILTER)} emptyState={null} onOpen={openSheet} />;
}

async function renderStudentLog() {
  const { gateStore, wrapper } = createGateWrapper({ ...EMPTY_GATE_RECORDS, students: indexById(students) });
  render(<StudentLog />, { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return gateStore;
}

beforeEach(() => {
  jest.useFakeTimers();
  Photo.mockClear();
});

it('renders only the first rows of 5,000 students', async () => {
  await renderStudentLog();

  expect(screen.getByText('Student 0')).toBeOnTheScreen();
  expect(getRenderedNames().length).toBeLessThan(50);
});

it('renders one row again when one status changes', async () => {
  const gateStore = await renderStudentLog();
  const entry = { type: 'entry', accessEventId: 'event', at: NOW };
  const dailyStudentStatuses = indexById([addTransition(createInitialStatus(students[2], SCHOOL_DAY), entry)]);
  Photo.mockClear();

  await act(async () => gateStore.setState(({ records }) => ({ records: { ...records, dailyStudentStatuses } })));

  expect(getRenderedNames()).toEqual(['Student 2']);
});

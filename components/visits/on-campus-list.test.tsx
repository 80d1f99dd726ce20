import { act, render } from '@testing-library/react-native';
import { Photo } from '@/components/ui/photo';
import { buildStudent } from '@/dev/seed/builders';
import { EMPTY_GATE_RECORDS, indexById } from '@/domain/gate/gate-records';
import { addTransition, createInitialStatus } from '@/domain/gate/student-status';
import { CAMPUS_CATEGORIES } from '@/domain/visits/on-campus';
import { usePeopleOnCampus } from '@/hooks/visits/use-people-on-campus';
import { NOW, SCHOOL_DAY } from '@/tests/support/gate-fixtures';
import { createGateWrapper } from '@/tests/support/gate-wrapper';
import { OnCampusList } from './on-campus-list';

// Each row renders one Photo, so the calls identify the rows that rendered.
jest.mock('@/components/ui/photo', () => ({ Photo: jest.fn(() => null) }));

const students = ['Ana', 'Ben', 'Cleo'].map((name) => buildStudent({ id: name, name }));
const statuses = students.map((student) =>
  addTransition(createInitialStatus(student, SCHOOL_DAY), { type: 'entry', accessEventId: student.id, at: NOW }),
);
const createRecords = (enteredCount) => ({
  ...EMPTY_GATE_RECORDS,
  students: indexById(students),
  dailyStudentStatuses: indexById(statuses.slice(0, enteredCount)),
});

function OnCampus() {
  return <OnCampusList people={usePeopleOnCampus('').matches} categories={CAMPUS_CATEGORIES} emptyState={null} />;
}

it('renders only the row of a student who enters', async () => {
  jest.useFakeTimers();
  const { gateStore, wrapper } = createGateWrapper(createRecords(2));
  render(<OnCampus />, { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  Photo.mockClear();

  await act(async () => gateStore.setState({ records: createRecords(3) }));

  expect([...new Set(Photo.mock.calls.map(([{ name }]) => name))]).toEqual(['Cleo']);
});

import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createStore } from 'zustand/vanilla';
import { Photo } from '@/components/ui/photo';
import { AccountContext } from '@/contexts/account-context';
import { ServicesContext } from '@/contexts/services-context';
import { GateStoreContext } from '@/contexts/stores-context';
import { buildSchool, buildStudent, buildUser } from '@/dev/seed/builders';
import { EMPTY_GATE_RECORDS, indexById } from '@/domain/gate/gate-records';
import { addTransition, createInitialStatus } from '@/domain/gate/student-status';
import { useStudentLog } from '@/hooks/student-log/use-student-log';
import { EMPTY_LOG_FILTER } from '@/hooks/student-log/use-student-log-filter';
import { createI18n } from '@/locales/create-i18n';
import { StudentLogList } from './student-log-list';

// Each row renders one Photo, so the calls identify the rows that rendered.
jest.mock('@/components/ui/photo', () => ({ Photo: jest.fn(() => null) }));

const NOW = Date.UTC(2027, 0, 11, 8);
const SCHOOL_DAY = '2027-01-11';
const students = Array.from({ length: 5000 }, (_, index) =>
  buildStudent({ id: `s${index}`, name: `Student ${index}` }),
);
const account = {
  school: buildSchool({ id: 'school', timeZone: 'UTC' }),
  user: buildUser({ id: 'staff', schoolId: 'school', role: 'staff' }),
};
const openSheet = jest.fn();
const getRenderedNames = () => [...new Set(Photo.mock.calls.map(([{ name }]) => name))];

function StudentLog() {
  return <StudentLogList items={useStudentLog('', EMPTY_LOG_FILTER)} emptyState={null} onOpen={openSheet} />;
}

async function renderStudentLog() {
  const gateStore = {
    ...createStore(() => ({ records: { ...EMPTY_GATE_RECORDS, students: indexById(students) } })),
    directory: createStore(() => ({ schoolDay: SCHOOL_DAY })),
  };
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ServicesContext value={{ clock: { getTime: () => NOW } }}>
        <AccountContext value={account}>
          <GateStoreContext value={gateStore}>
            <StudentLog />
          </GateStoreContext>
        </AccountContext>
      </ServicesContext>
    </I18nextProvider>,
  );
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

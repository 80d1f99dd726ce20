import { renderAsync, screen } from '@testing-library/react-native';
import { buildUser } from '@/dev/seed/builders';
import { BASE_RECORDS, mergeRecords, NOW } from '@/tests/support/gate-fixtures';
import { createGateWrapper } from '@/tests/support/gate-wrapper';
import { QueuedEntryCard } from './queued-entry-card';

jest.mock('@/components/ui/photo', () => ({ Photo: () => null }));

const restrictedAccount = { id: 'gordon', userId: 'gordon', name: 'Gordon', photoUrl: null, note: '', createdAt: NOW };
const entry = {
  id: 'entry',
  studentId: 'ana',
  studentName: 'Ana',
  receiverRef: { userId: 'receiver', name: 'Receiver', photoUrl: null },
  foreign: false,
  flag: null,
  createdAt: NOW,
};

function renderEntry(receiverCreatedAt) {
  const records = mergeRecords(BASE_RECORDS, {
    users: [buildUser({ id: 'receiver', schoolId: 'school', role: 'relative', createdAt: receiverCreatedAt })],
    pickupRestrictions: [{ id: 'ana', people: [restrictedAccount] }],
  });
  const { wrapper } = createGateWrapper(records);
  return renderAsync(<QueuedEntryCard entry={entry} position={1} onCancel={jest.fn()} />, { wrapper });
}

it('shows a restricted account when the receiver was added after the restriction', async () => {
  await renderEntry(NOW + 1);

  expect(screen.getByRole('checkbox', { name: 'Gordon is not here' })).not.toBeChecked();
});

it('omits a restricted account when the receiver was added before the restriction', async () => {
  await renderEntry(NOW - 1);

  expect(screen.queryByRole('checkbox')).toBeNull();
});

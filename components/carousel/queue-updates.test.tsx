import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Photo } from '@/components/ui/photo';
import { createRefusal } from '@/domain/commands/result';
import { REMOVAL_DELAY_MS } from '@/hooks/carousel/use-deferred-removals';
import { useQueue } from '@/hooks/carousel/use-queue';
import { INPUT_DELAY_MS } from '@/hooks/gate/use-is-input-delayed';
import { toastStore } from '@/stores/toast-store';
import { BASE_RECORDS, mergeRecords, NOW } from '@/tests/support/gate-fixtures';
import { createGateWrapper } from '@/tests/support/gate-wrapper';
import { QueueList } from './queue-list';
import { IslandGrid } from './viewer/island-grid';

// Each row renders its student's Photo, so the calls identify the rows that rendered.
jest.mock('@/components/ui/photo', () => ({ Photo: jest.fn(() => null) }));

const islands = ['blue', 'green'].map((id) => ({ id, name: id, colorHex: '#2563EB' }));
const entries = Object.entries({ Ana: 'blue', Ben: 'green', Cleo: 'blue', Dev: 'green' }).map(
  ([name, islandId], index) => ({
    id: name,
    studentId: name,
    studentName: name,
    islandId,
    receiverRef: { name: 'Receiver', photoUrl: null },
    status: 'queued',
    flag: null,
    createdAt: NOW + index,
  }),
);
const openFlagSheet = jest.fn();
const getRenderedStudents = () => Photo.mock.calls.map(([{ name }]) => name).filter((name) => name !== 'Receiver');
const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressDeliver = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name: `Deliver ${name}` })));

let gateStore;

function Carousel() {
  return <QueueList queue={useQueue()} />;
}

function Viewer() {
  return <IslandGrid board={{ islands, groups: [], queue: useQueue() }} width={1000} onEntryPress={openFlagSheet} />;
}

async function renderQueue(Component) {
  const gate = createGateWrapper(mergeRecords(BASE_RECORDS, { islands, carouselEntries: entries }));
  gateStore = gate.gateStore;
  render(<Component />, { wrapper: gate.wrapper });
  await advanceTimers(1000);
  Photo.mockClear();
}

function updateEntry(id, fields) {
  const { records } = gateStore.getState();
  const carouselEntries = [{ ...records.carouselEntries.get(id), ...fields }];
  return act(async () => gateStore.setState({ records: mergeRecords(records, { carouselEntries }) }));
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  ['carousel', Carousel],
  ['viewer', Viewer],
])('%s', (_, Component) => {
  beforeEach(() => renderQueue(Component));

  it('renders only the flagged row again', async () => {
    await updateEntry('Ben', { flag: { id: 'flag', reason: 'other' } });

    expect(getRenderedStudents()).toEqual(['Ben']);
  });

  it('renders only the renumbered row again after a delivery', async () => {
    await updateEntry('Ana', { status: 'delivered' });
    await advanceTimers(REMOVAL_DELAY_MS);
    await advanceTimers(INPUT_DELAY_MS);

    expect(getRenderedStudents()).toEqual(['Cleo']);
  });
});

describe('Deliver', () => {
  beforeEach(() => renderQueue(Carousel));

  it('ignores a press on a row that has just moved', async () => {
    await updateEntry('Ana', { status: 'delivered' });
    await advanceTimers(REMOVAL_DELAY_MS);

    await pressDeliver('Ben');

    expect(gateStore.submitAction).not.toHaveBeenCalled();
  });

  it('ignores a press on a delivered row that is still on screen', async () => {
    await updateEntry('Ana', { status: 'delivered' });

    await act(async () => fireEvent.press(screen.getByLabelText('Deliver Ana', { includeHiddenElements: true })));

    expect(gateStore.submitAction).not.toHaveBeenCalled();
  });

  it('accepts a press directly after deliveries above the row', async () => {
    await updateEntry('Ana', { status: 'delivered' });
    await advanceTimers(INPUT_DELAY_MS / 2);
    await updateEntry('Ben', { status: 'delivered' });

    await pressDeliver('Cleo');

    expect(gateStore.submitAction).toHaveBeenCalledWith(expect.objectContaining({ studentId: 'Cleo' }));
  });

  it('is removed REMOVAL_DELAY_MS after the first of several deliveries', async () => {
    await updateEntry('Ana', { status: 'delivered' });
    await advanceTimers(REMOVAL_DELAY_MS / 2);
    await updateEntry('Ben', { status: 'delivered' });

    await advanceTimers(REMOVAL_DELAY_MS / 2);

    expect(screen.queryAllByLabelText(/^Deliver (Ana|Ben)/, { includeHiddenElements: true })).toEqual([]);
  });

  it('accepts a press on a row above the change', async () => {
    await updateEntry('Cleo', { status: 'delivered' });
    await advanceTimers(REMOVAL_DELAY_MS);

    await pressDeliver('Ben');

    expect(gateStore.submitAction).toHaveBeenCalledWith(expect.objectContaining({ studentId: 'Ben' }));
  });

  it('accepts a press INPUT_DELAY_MS after the move, even when rows below moved later', async () => {
    await updateEntry('Ana', { status: 'delivered' });
    await advanceTimers(REMOVAL_DELAY_MS);
    await advanceTimers(INPUT_DELAY_MS / 2);
    await updateEntry('Cleo', { createdAt: NOW + entries.length });
    await advanceTimers(INPUT_DELAY_MS / 2);

    await pressDeliver('Ben');

    expect(gateStore.submitAction).toHaveBeenCalledWith(expect.objectContaining({ studentId: 'Ben' }));
  });

  it('keeps a refusal on screen when its row then leaves the queue', async () => {
    gateStore.submitAction.mockResolvedValue({ status: 'refused', refusal: createRefusal('authorizationRevoked') });

    await pressDeliver('Ana');
    await updateEntry('Ana', { status: 'cancelled' });
    await advanceTimers(REMOVAL_DELAY_MS);

    expect(toastStore.getState().toast).toMatchObject({ tone: 'danger', message: expect.stringContaining('revoked') });
  });
});

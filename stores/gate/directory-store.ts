import { createStore, type StoreApi } from 'zustand/vanilla';
import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import type { Collection, StoredDocument } from '@/domain/database/collection';
import { applyDirectoryRecords, directoryRecordsCollection } from '@/domain/directory/directory';
import { exitValidationsCollection } from '@/domain/exit-validations/exit-validation';
import { campusPresencesCollection } from '@/domain/gate/campus-presence';
import { EMPTY_GATE_RECORDS, type GateRecords, indexById } from '@/domain/gate/gate-records';
import { dailyStudentStatusesCollection } from '@/domain/gate/student-status';
import { type PickupRequest, pickupRequestsCollection } from '@/domain/pickup-requests/pickup-request';
import type { School } from '@/domain/school/school';
import { SECOND_MS } from '@/domain/time/duration';
import { getSchoolDay } from '@/domain/time/school-time';
import { visitsCollection } from '@/domain/visits/visit';
import { ACCOUNT_KEY_PREFIX } from '@/services/storage/persisted-value';
import type { Unsubscribe } from '@/utils/emitter';
import { reportError } from '@/utils/report-error';
import { type ReplicaServices, type ReplicaStatus, startReplica } from './replica';

const DAY_CHECK_INTERVAL_MS = SECOND_MS;

const DAILY_COLLECTIONS = [
  ['dailyStudentStatuses', dailyStudentStatusesCollection],
  ['carouselEntries', carouselEntriesCollection],
  ['pickupRequests', pickupRequestsCollection],
  ['exitValidations', exitValidationsCollection],
  ['campusPresences', campusPresencesCollection],
  ['visits', visitsCollection],
] as const;

type DailyCollection = Collection<StoredDocument & { schoolDay: string }>;

export interface DirectoryState extends ReplicaStatus {
  records: GateRecords & { pickupRequests: ReadonlyMap<string, PickupRequest> };
  schoolDay: string;
}

export interface DirectoryStore extends StoreApi<DirectoryState> {
  start(): Unsubscribe;
}

function combineStates(statuses: readonly ReplicaStatus[]): ReplicaStatus['state'] {
  return (
    (['loading', 'failed', 'cached'] as const).find((candidate) => statuses.some(({ state }) => state === candidate)) ??
    'live'
  );
}

/** The server's records as this device last received them: the school's people, and the records of the current day. */
export function createDirectoryStore(
  services: ReplicaServices,
  { id: schoolId, timeZone }: Pick<School, 'id' | 'timeZone'>,
): DirectoryStore {
  const { clock, storage } = services;
  const keyPrefix = `${ACCOUNT_KEY_PREFIX}${schoolId}:`;
  const getCurrentDay = (): string => getSchoolDay(clock.getTime(), timeZone);
  const statusByName = new Map<string, ReplicaStatus>();
  const store = createStore<DirectoryState>(() => ({
    records: { ...EMPTY_GATE_RECORDS, pickupRequests: new Map() },
    schoolDay: getCurrentDay(),
    state: 'loading',
    syncedAt: null,
  }));

  function updateRecords(
    replicaName: string,
    status: ReplicaStatus,
    update: Partial<DirectoryState['records']> | null,
  ): void {
    statusByName.set(replicaName, status);
    const { records } = store.getState();
    store.setState({
      records: update ? { ...records, ...update } : records,
      state: combineStates([...statusByName.values()]),
      // The daily replicas do not count: a day that starts offline has no records to download.
      syncedAt: statusByName.get('directory')?.syncedAt ?? null,
    });
  }

  function startDailyReplica(
    name: (typeof DAILY_COLLECTIONS)[number][0],
    collection: DailyCollection,
    schoolDay: string,
  ): Unsubscribe {
    updateRecords(name, { state: 'loading', syncedAt: null }, { [name]: new Map() });
    return startReplica(services, {
      collection,
      schoolId,
      where: [['schoolDay', '==', schoolDay]],
      keyPrefix: `${keyPrefix}day:${schoolDay}:${name}:`,
      onChange(documents, status) {
        const mergedDocuments = new Map<string, StoredDocument>([
          ...store.getState().records[name],
          ...indexById(documents),
        ]);
        updateRecords(name, status, documents.length > 0 ? { [name]: mergedDocuments } : null);
      },
    });
  }

  async function eraseOtherDays(schoolDay: string): Promise<void> {
    const keys = await storage.listKeys(`${keyPrefix}day:`);
    await storage.removeItems(keys.filter((key) => !key.startsWith(`${keyPrefix}day:${schoolDay}:`)));
  }

  function startDay(): Unsubscribe {
    const schoolDay = getCurrentDay();
    store.setState({ schoolDay });
    eraseOtherDays(schoolDay).catch(reportError);
    const stopFunctions = DAILY_COLLECTIONS.map(([name, collection]) => startDailyReplica(name, collection, schoolDay));
    return () => stopFunctions.forEach((stop) => stop());
  }

  return {
    ...store,
    start() {
      updateRecords('directory', { state: 'loading', syncedAt: null }, null);
      const stopDirectory = startReplica(services, {
        collection: directoryRecordsCollection,
        schoolId,
        where: [],
        keyPrefix: `${keyPrefix}directory:`,
        onChange: (changes, status) =>
          updateRecords(
            'directory',
            status,
            changes.length > 0 ? applyDirectoryRecords(store.getState().records, changes) : null,
          ),
      });
      let stopDay = startDay();
      const timer = setInterval(() => {
        if (getCurrentDay() === store.getState().schoolDay) return;
        stopDay();
        stopDay = startDay();
      }, DAY_CHECK_INTERVAL_MS);

      return () => {
        clearInterval(timer);
        stopDay();
        stopDirectory();
      };
    },
  };
}

import { onLog } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import type { Database } from '@/services/database/database';

// The emulator can corrupt a gRPC listen stream when a write overlaps a new listener (firebase-tools #8654). The Node
// SDK reads that as RESOURCE_EXHAUSTED and waits up to 90 s. Phones and browsers use WebChannel instead of gRPC.
const CORRUPT_STREAM_MESSAGE = 'RESOURCE_EXHAUSTED: Received message larger than max';

const restartFunctions = new Set<() => Promise<void>>();

setLogLevel('error');
// The log entry does not identify its client, so every client restarts.
onLog(({ message }) => {
  if (message.includes(CORRUPT_STREAM_MESSAGE)) restartFunctions.forEach((restartStream) => void restartStream());
});

/** Returns `database` with a listen stream that restarts at once when the emulator corrupts it. */
export function addStreamRecovery(database: Database): Database {
  let isNetworkEnabled = true;
  restartFunctions.add(async () => {
    await Promise.all([database.setNetworkEnabled(false), database.setNetworkEnabled(isNetworkEnabled)]);
  });
  return {
    ...database,
    setNetworkEnabled(isEnabled) {
      isNetworkEnabled = isEnabled;
      return database.setNetworkEnabled(isEnabled);
    },
  };
}

export function stopStreamRecovery() {
  restartFunctions.clear();
}

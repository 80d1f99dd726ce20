// Usage: with-index-check.ts COMMAND [ARG...]
// Runs COMMAND, then fails if one of its queries needed a composite index that firestore.indexes.json lacks.
// The emulator does not enforce indexes. With UPDATE_INDEXES=1, adds the missing ones to the file instead.
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { format } from 'prettier';
import { assertFunctionsLoaded } from '@/dev/backend';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '@/dev/settings';

const INDEXES_PATH = 'firestore.indexes.json';

async function fetchRequiredIndexes() {
  const url = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=projects/${PROJECT_ID}/databases/(default)`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  const { reports = [] } = await response.json();
  return reports
    .map(({ index }) => ({
      collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
      queryScope: index.queryScope,
      fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter(({ fields }) => fields.length > 1);
}

async function checkIndexes() {
  const config = JSON.parse(readFileSync(INDEXES_PATH, 'utf8'));
  const missingIndexes = (await fetchRequiredIndexes()).filter(
    (required) => !config.indexes.some((index) => isDeepStrictEqual(index, required)),
  );
  if (missingIndexes.length === 0) return true;

  if (process.env.UPDATE_INDEXES) {
    const indexes = [...config.indexes, ...missingIndexes].sort((first, second) =>
      first.collectionGroup.localeCompare(second.collectionGroup),
    );
    writeFileSync(
      INDEXES_PATH,
      await format(JSON.stringify({ ...config, indexes }), { parser: 'json', printWidth: 120 }),
    );
    return true;
  }
  console.error(`${INDEXES_PATH} lacks these indexes. Run again with UPDATE_INDEXES=1 to add them.`);
  for (const index of missingIndexes) console.error(JSON.stringify(index));
  return false;
}

async function runWithIndexCheck([command, ...commandArguments]) {
  await assertFunctionsLoaded();
  const { status } = spawnSync(command, commandArguments, { stdio: 'inherit' });
  process.exit((await checkIndexes()) ? (status ?? 1) : 1);
}

void runWithIndexCheck(process.argv.slice(2));

import { createRefusal } from '@/domain/commands/result';
import { isDirectoryCollectionName } from '@/domain/directory/directory';
import { getActionStudentIds } from '@/domain/gate/operation';
import { createEmitter } from '@/utils/emitter';
import { BASE_DOCUMENTS, BASE_RECORDS, evaluateOnServer, mergeRecords } from './gate-fixtures';

/** The gate rules over in-memory records, with one result per request and a change feed. */
export function createFakeGateServer() {
  const changes = createEmitter<void>();
  const rowByPath = new Map();
  const acceptedResultByRequestId = new Map();
  const accessEvents = [];
  /** An operation that names one of these students fails with `serverError`. */
  const failingStudentIds = new Set<string>();
  let records = BASE_RECORDS;
  let updatedAt = 0;

  function setRow(collectionName, document) {
    rowByPath.set(`${collectionName}/${document.id}`, { collectionName, document, updatedAt });
    if (!isDirectoryCollectionName(collectionName)) return;
    setRow('directoryRecords', {
      id: `${collectionName}_${document.id}`,
      collectionName,
      documentId: document.id,
      document,
    });
  }

  function setDocuments(documentsByName) {
    records = mergeRecords(records, documentsByName);
    updatedAt = Math.max(Date.now(), updatedAt + 1);
    for (const [name, documents] of Object.entries(documentsByName))
      documents.forEach((document) => setRow(name, document));
    changes.emit();
  }

  function processOperation(operation, submittedBy) {
    if (getActionStudentIds(operation.action).some((id) => failingStudentIds.has(id)))
      return createRefusal('serverError');
    if (acceptedResultByRequestId.has(operation.requestId)) return acceptedResultByRequestId.get(operation.requestId);

    const evaluation = evaluateOnServer(records, operation, Date.now());
    if (!evaluation.isAccepted) return evaluation;
    const result = { isAccepted: true, output: { conflictReason: evaluation.output.conflicts[0]?.reason ?? null } };
    acceptedResultByRequestId.set(operation.requestId, result);
    accessEvents.push(...evaluation.output.accessEvents.map((event) => ({ ...event, submittedBy })));
    setDocuments(evaluation.output);
    return result;
  }

  setDocuments(BASE_DOCUMENTS);
  return {
    accessEvents,
    failingStudentIds,
    setDocuments,
    onChange: changes.subscribe,
    syncScans: (operations, submittedBy) => operations.map((operation) => processOperation(operation, submittedBy)),
    listChanges: (collectionName, where, cursor) =>
      [...rowByPath.values()].filter(
        (row) =>
          row.collectionName === collectionName &&
          row.updatedAt > cursor &&
          where.every(([field, , value]) => row.document[field] === value),
      ),
  };
}

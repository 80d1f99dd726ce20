import { type CallableRequest, HttpsError } from 'firebase-functions/https';
import { getAccountStatus, hasRole, type User } from '@/domain/account/user';
import { type ActivityLog, activityLogsCollection } from '@/domain/commands/activity-log';
import {
  type CommandName,
  commandRequestSchema,
  COMMANDS,
  type ParsedCommandInput,
} from '@/domain/commands/command-table';
import { createRefusal, type Result } from '@/domain/commands/result';
import { MINUTE_MS } from '@/domain/time/duration';
import { computeSha256 } from '@/functions/src/codes/sha256';
import { runTransaction } from '@/functions/src/database/document-store';
import type { ServerServices } from '@/functions/src/services';
import { loadCallerSession } from './caller';
import { type CommandContext, loadSchoolContext } from './context';
import { HANDLERS } from './handler-table';
import { parseRequest } from './parse-request';
import { writeActivityLog } from './write-activity-log';

const RECOMPUTE_WINDOW_MS = 5 * MINUTE_MS;

function hashInput(requestId: string, input: unknown): string {
  return computeSha256(JSON.stringify([requestId, input]));
}

function assertCallerAllowed(caller: User, name: CommandName, now: number): void {
  const { statuses, roles } = COMMANDS[name];
  const status = getAccountStatus(caller, now);
  if (!statuses.includes(status) || !hasRole(caller, roles)) {
    throw new HttpsError(
      'permission-denied',
      `${name} is not allowed for role (${caller.role}) with status (${status})`,
    );
  }
}

async function executeCommand<Name extends CommandName>(
  context: CommandContext,
  name: Name,
  input: ParsedCommandInput<Name>,
): Promise<Result<unknown>> {
  const outcome = await HANDLERS[name](context, input);
  const row = { id: context.requestId, userId: context.caller.id, action: name };
  if (!outcome.isAccepted) {
    writeActivityLog(context, { ...row, target: {}, result: outcome });
    return outcome;
  }

  // A recomputed command stores a hash of its input in place of its output.
  const loggedOutput = { storedOutput: outcome.output, recompute: hashInput(row.id, input), refuse: null }[
    COMMANDS[name].replay
  ];
  writeActivityLog(context, { ...row, target: outcome.target, result: { isAccepted: true, output: loggedOutput } });
  return { isAccepted: true, output: outcome.output };
}

function discardWrite(): void {}

async function replayCommand<Name extends CommandName>(
  context: CommandContext,
  name: Name,
  input: ParsedCommandInput<Name>,
  row: ActivityLog,
): Promise<Result<unknown>> {
  if (row.userId !== context.caller.id || row.action !== name) {
    throw new HttpsError('invalid-argument', `requestId (${row.id}) belongs to another request`);
  }
  const { replay } = COMMANDS[name];
  if (!row.result.isAccepted || replay === 'storedOutput') return row.result;

  // Only a prompt retry of the same read is recomputed. Otherwise one logged read would cover any later read.
  const isRetry = row.result.output === hashInput(row.id, input) && context.now - row.at < RECOMPUTE_WINDOW_MS;
  if (replay === 'refuse' || !isRetry) return createRefusal('alreadyProcessed');

  const store = {
    ...context.store,
    set: discardWrite,
    delete: discardWrite,
    deleteAfterCommit: discardWrite,
    runAfterCommit: discardWrite,
  };
  const outcome = await HANDLERS[name]({ ...context, store }, input);
  return outcome.isAccepted ? { isAccepted: true, output: outcome.output } : outcome;
}

export async function runCommand(
  services: ServerServices,
  request: CallableRequest<unknown>,
  now: number,
): Promise<Result<unknown>> {
  const { name, requestId, input } = parseRequest(commandRequestSchema, request.data);

  return runTransaction(services.firestore, null, async (rootStore) => {
    const { caller, authenticatedAt } = await loadCallerSession(rootStore, request.auth?.token);
    assertCallerAllowed(caller, name, now);
    const parsedInput = parseRequest<ParsedCommandInput<CommandName>>(COMMANDS[name].input, input);

    const [schoolContext, previousRow] = await Promise.all([
      loadSchoolContext(services, rootStore, caller.schoolId, now),
      rootStore.scopeToSchool(caller.schoolId).get(activityLogsCollection, requestId),
    ]);
    const context = { ...schoolContext, caller, authenticatedAt, requestId };
    return previousRow
      ? replayCommand(context, name, parsedInput, previousRow)
      : executeCommand(context, name, parsedInput);
  });
}

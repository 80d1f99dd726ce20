import { usersCollection } from '@/domain/account/user';
import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { activityLogsCollection } from '@/domain/commands/activity-log';
import { familiesCollection } from '@/domain/family/family';
import { applyOperations } from '@/domain/gate/apply-operations';
import { evaluateOperation } from '@/domain/gate/evaluate-operation';
import { EMPTY_GATE_RECORDS, type GateChanges, type GateRecords, indexById } from '@/domain/gate/gate-records';
import { type GateAction, getActionStudentIds, type Identification } from '@/domain/gate/operation';
import { islandsCollection } from '@/domain/school/island';
import { type Student, studentsCollection } from '@/domain/school/student';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { getTimestamp } from '@/domain/time/school-time';
import { writeGateChanges } from '@/functions/src/gate/write-gate-changes';
import { buildAuthorization } from './builders';
import { createRandom } from './random';
import { addPortrait, type SeedContext } from './seed-context';

const QUEUED_ISLAND_IDS = ['green', 'purple', 'green', 'teal', 'purple', 'green'];

type RunAction = (action: GateAction, at: number) => GateChanges;

function createIdentification(
  subjectType: Identification['subjectType'],
  subjectId: string,
  scannedAt: number,
): Identification {
  return { subjectType, subjectId, scannedAt, proof: { method: 'qr', qrToken: '' } };
}

/** Runs actions through the real gate rules, so that the seeded day is one that the product can produce. */
function createActionRunner(context: SeedContext): RunAction {
  const { timeZone } = context.school;
  const random = createRandom('requests');
  let records: GateRecords = {
    ...EMPTY_GATE_RECORDS,
    users: indexById(context.list(usersCollection)),
    students: indexById(context.list(studentsCollection)),
    islands: indexById(context.list(islandsCollection)),
    authorizations: indexById(context.list(authorizationsCollection)),
  };

  return (action, at) => {
    const operation = {
      requestId: random.getUuid(),
      staffId: 'staff',
      confirmedAt: at,
      isAcceptedOffline: false,
      action,
    };
    const evaluation = evaluateOperation(records, operation, {
      now: at,
      timeZone,
      submittedBy: 'staff',
      qrPublicKey: null,
    });
    if (!evaluation.isAccepted)
      throw new Error(`The seeded ${action.type} was refused with reason (${evaluation.reason})`);

    const studentIds = getActionStudentIds(action);
    const result = { isAccepted: true, output: { conflictReason: null } } as const;
    context.set(activityLogsCollection, {
      id: operation.requestId,
      userId: 'staff',
      action: action.type,
      target: { studentIds },
      participantIds: ['staff', ...studentIds],
      result,
      schoolDay: context.schoolDay,
      at,
    });
    writeGateChanges(context, evaluation.output);
    records = applyOperations(records, [operation], timeZone);
    return evaluation.output;
  };
}

function enqueueStudent(
  runAction: RunAction,
  student: Student,
  identification: Identification,
  islandId: string,
): GateChanges {
  return runAction(
    { type: 'enqueue', identification, studentIds: [student.id], islandId, authorizationIds: [], acknowledgedIds: [] },
    identification.scannedAt,
  );
}

/** A day at dismissal: almost everyone arrived, the early schedule has left, and the first families are in line. */
export function seedGateDay(context: SeedContext): void {
  const { now, school, schoolDay } = context;
  const random = createRandom('gate-day');
  const families = indexById(context.list(familiesCollection));
  const getMasterId = (student: Student): string => families.get(student.familyId ?? '')?.masterUserId ?? '';
  const presentStudents = context.list(studentsCollection).filter((_, index) => index % 25 !== 24);
  const generatedStudents = presentStudents.filter(({ id }) => id.startsWith('student-'));
  const [foreignStudent, ...waitingStudents] = generatedStudents.filter(
    ({ id, exitScheduleId }) => exitScheduleId === 'regular' && id.endsWith('-0'),
  );
  if (!foreignStudent?.familyId) throw new Error('The seed has no generated student with the regular exit schedule');

  const { familyId } = foreignStudent;
  const personPhotoUrl = addPortrait(
    context,
    'neighbor',
    { hasLongHair: true, age: 'adult' },
    { type: 'family', familyId },
  );
  context.set(
    authorizationsCollection,
    buildAuthorization({
      id: 'neighbor',
      code: 'W4HN8RCE',
      familyId,
      personName: 'Wendy Hart',
      personPhotoUrl,
      studentIds: [foreignStudent.id],
      createdBy: getMasterId(foreignStudent),
      validFrom: now - HOUR_MS,
    }),
  );

  const runAction = createActionRunner(context);
  const openingAt = getTimestamp(schoolDay, '07:30', school.timeZone);
  for (const userId of ['staff', 'viewer', 'admin'])
    runAction(
      { type: 'entry', identification: createIdentification('user', userId, openingAt), studentIds: [] },
      openingAt,
    );
  for (const { id } of presentStudents) {
    const at = openingAt + random.getInteger(30 * MINUTE_MS);
    runAction({ type: 'entry', identification: createIdentification('student', id, at), studentIds: [id] }, at);
  }

  for (const student of generatedStudents.filter(({ exitScheduleId }) => exitScheduleId === 'early')) {
    const at = now - 5 * MINUTE_MS - random.getInteger(20 * MINUTE_MS) - random.getInteger(20 * MINUTE_MS);
    for (const entry of enqueueStudent(
      runAction,
      student,
      createIdentification('user', getMasterId(student), at),
      random.pickItem(QUEUED_ISLAND_IDS),
    ).carouselEntries) {
      runAction(
        { type: 'deliver', studentId: student.id, entryId: entry.id, acknowledgedIds: [] },
        at + MINUTE_MS + random.getInteger(3 * MINUTE_MS),
      );
    }
  }

  enqueueStudent(
    runAction,
    foreignStudent,
    createIdentification('authorization', 'neighbor', now - 3 * MINUTE_MS),
    'teal',
  );
  QUEUED_ISLAND_IDS.forEach((islandId, index) => {
    const student = waitingStudents[index];
    if (student)
      enqueueStudent(
        runAction,
        student,
        createIdentification('user', getMasterId(student), now - 4 * MINUTE_MS + (index * MINUTE_MS) / 2),
        islandId,
      );
  });
}

import { importRosterBatch } from './import-roster-batch';
import { withdrawUnlistedStudents } from './withdraw-unlisted-students';

export const rosterHandlers = { importRosterBatch, withdrawUnlistedStudents };

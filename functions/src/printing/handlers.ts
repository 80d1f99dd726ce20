import { issueRegistrationLetters } from './issue-registration-letters';
import { issueStudentCards } from './issue-student-cards';

export const printingHandlers = { issueRegistrationLetters, issueStudentCards };

import { assignExitSchedule, assignGroup } from './assign-students';
import { deleteExitSchedule } from './delete-exit-schedule';
import { deleteGroup } from './delete-group';
import { deleteIsland } from './delete-island';
import { enrollStudent } from './enroll-student';
import { reenrollStudent } from './reenroll-student';
import { reissueStudentCard } from './reissue-student-card';
import { saveExitSchedule } from './save-exit-schedule';
import { saveGroup } from './save-group';
import { saveIsland } from './save-island';
import { setStudentFamily } from './set-student-family';
import { updateSchool } from './update-school';
import { updateStudent } from './update-student';
import { withdrawStudent } from './withdraw-student';

export const schoolHandlers = {
  saveGroup,
  deleteGroup,
  saveExitSchedule,
  deleteExitSchedule,
  saveIsland,
  deleteIsland,
  enrollStudent,
  updateStudent,
  setStudentFamily,
  withdrawStudent,
  reenrollStudent,
  reissueStudentCard,
  assignGroup,
  assignExitSchedule,
  updateSchoolSettings: updateSchool,
  updatePrivacyNotice: updateSchool,
};

import { createAttendanceNotices } from './create-attendance-notices';
import { deleteAttendanceNotice } from './delete-attendance-notice';
import { reviewJustification } from './review-justification';
import { sendJustification } from './send-justification';

export const attendanceHandlers = {
  createAttendanceNotices,
  deleteAttendanceNotice,
  reviewJustification,
  sendJustification,
};

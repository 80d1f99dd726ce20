import { cancelSchoolEvent } from './cancel-school-event';
import { registerEventAttendance } from './register-event-attendance';
import { saveEvent } from './save-event';

export const eventsHandlers = { cancelSchoolEvent, registerEventAttendance, saveEvent };

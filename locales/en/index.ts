import { account, accountReasons } from './account';
import { activityNames } from './activity-names';
import { activitySentences } from './activity-sentences';
import { announcements } from './announcements';
import { attendance, attendanceReasons } from './attendance';
import { authorizations, authorizationsReasons } from './authorizations';
import { brigades, brigadesReasons } from './brigades';
import { carousel } from './carousel';
import { common, validation, commonReasons } from './common';
import { conflicts } from './conflicts';
import { credential } from './credential';
import { dashboard } from './dashboard';
import { deletion } from './deletion';
import { documents, documentsReasons } from './documents';
import { events, eventsReasons } from './events';
import { exitValidations, exitValidationsReasons } from './exit-validations';
import { family, familyReasons } from './family';
import { gate, gateReasons } from './gate';
import { guides } from './guides';
import { help, helpReasons } from './help';
import { home } from './home';
import { invitationsReasons } from './invitations';
import { launch } from './launch';
import { logs } from './logs';
import { notifications } from './notifications';
import { people, peopleReasons } from './people';
import { pickupRequests, pickupRequestsReasons } from './pickup-requests';
import { printing, printingReasons } from './printing';
import { privacy } from './privacy';
import { records } from './records';
import { restrictions, restrictionsReasons } from './restrictions';
import { roster, rosterReasons } from './roster';
import { schoolLife } from './school-life';
import { school, schoolReasons } from './school';
import { signUp } from './sign-up';
import { studentLog } from './student-log';
import { sync } from './sync';
import { transport, transportReasons } from './transport';
import { visits, visitsReasons } from './visits';

export const en = {
  account,
  activityNames,
  activitySentences,
  announcements,
  attendance,
  authorizations,
  brigades,
  carousel,
  common,
  validation,
  conflicts,
  credential,
  dashboard,
  deletion,
  documents,
  events,
  exitValidations,
  family,
  gate,
  guides,
  help,
  home,
  launch,
  logs,
  notifications,
  people,
  pickupRequests,
  printing,
  privacy,
  records,
  restrictions,
  roster,
  schoolLife,
  school,
  signUp,
  studentLog,
  sync,
  transport,
  visits,
  reasons: {
    ...accountReasons,
    ...attendanceReasons,
    ...authorizationsReasons,
    ...brigadesReasons,
    ...commonReasons,
    ...documentsReasons,
    ...eventsReasons,
    ...exitValidationsReasons,
    ...familyReasons,
    ...gateReasons,
    ...helpReasons,
    ...invitationsReasons,
    ...peopleReasons,
    ...pickupRequestsReasons,
    ...printingReasons,
    ...restrictionsReasons,
    ...rosterReasons,
    ...schoolReasons,
    ...transportReasons,
    ...visitsReasons,
  },
};

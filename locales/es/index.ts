import type { en } from '@/locales/en';
import { account, accountReasons } from './account';
import { authorizations, authorizationsReasons } from './authorizations';
import { carousel } from './carousel';
import { common, validation, commonReasons } from './common';
import { credential } from './credential';
import { dashboard } from './dashboard';
import { exitValidations, exitValidationsReasons } from './exit-validations';
import { family, familyReasons } from './family';
import { gate, gateReasons } from './gate';
import { home } from './home';
import { invitationsReasons } from './invitations';
import { launch } from './launch';
import { logs } from './logs';
import { notifications } from './notifications';
import { people, peopleReasons } from './people';
import { pickupRequests, pickupRequestsReasons } from './pickup-requests';
import { printing, printingReasons } from './printing';
import { records } from './records';
import { restrictions, restrictionsReasons } from './restrictions';
import { roster, rosterReasons } from './roster';
import { school, schoolReasons } from './school';
import { studentLog } from './student-log';
import { visits, visitsReasons } from './visits';

export const es: typeof en = {
  account,
  authorizations,
  carousel,
  common,
  validation,
  credential,
  dashboard,
  exitValidations,
  family,
  gate,
  home,
  launch,
  logs,
  notifications,
  people,
  pickupRequests,
  printing,
  records,
  restrictions,
  roster,
  school,
  studentLog,
  visits,
  reasons: {
    ...accountReasons,
    ...authorizationsReasons,
    ...commonReasons,
    ...exitValidationsReasons,
    ...familyReasons,
    ...gateReasons,
    ...invitationsReasons,
    ...peopleReasons,
    ...pickupRequestsReasons,
    ...printingReasons,
    ...restrictionsReasons,
    ...rosterReasons,
    ...schoolReasons,
    ...visitsReasons,
  },
};

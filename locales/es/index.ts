import type { en } from '@/locales/en';
import { account, accountReasons } from './account';
import { carousel } from './carousel';
import { common, validation, commonReasons } from './common';
import { credential } from './credential';
import { exitValidations, exitValidationsReasons } from './exit-validations';
import { family, familyReasons } from './family';
import { gate, gateReasons } from './gate';
import { home } from './home';
import { invitationsReasons } from './invitations';
import { logs } from './logs';
import { notifications } from './notifications';
import { records } from './records';

export const es: typeof en = {
  account,
  carousel,
  common,
  validation,
  credential,
  exitValidations,
  family,
  gate,
  home,
  logs,
  notifications,
  records,
  reasons: {
    ...accountReasons,
    ...commonReasons,
    ...exitValidationsReasons,
    ...familyReasons,
    ...gateReasons,
    ...invitationsReasons,
  },
};

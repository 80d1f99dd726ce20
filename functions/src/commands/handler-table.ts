import type { CommandName } from '@/domain/commands/command-table';
import { accountHandlers } from '@/functions/src/account/handlers';
import { announcementsHandlers } from '@/functions/src/announcements/handlers';
import { attendanceHandlers } from '@/functions/src/attendance/handlers';
import { authorizationsHandlers } from '@/functions/src/authorizations/handlers';
import { brigadesHandlers } from '@/functions/src/brigades/handlers';
import { carouselHandlers } from '@/functions/src/carousel/handlers';
import { credentialHandlers } from '@/functions/src/credential/handlers';
import { documentsHandlers } from '@/functions/src/documents/handlers';
import { eventsHandlers } from '@/functions/src/events/handlers';
import { exitValidationsHandlers } from '@/functions/src/exit-validations/handlers';
import { familyHandlers } from '@/functions/src/family/handlers';
import { gateHandlers } from '@/functions/src/gate/handlers';
import { helpHandlers } from '@/functions/src/help/handlers';
import { invitationsHandlers } from '@/functions/src/invitations/handlers';
import { notificationsHandlers } from '@/functions/src/notifications/handlers';
import { peopleHandlers } from '@/functions/src/people/handlers';
import { pickupRequestsHandlers } from '@/functions/src/pickup-requests/handlers';
import { printingHandlers } from '@/functions/src/printing/handlers';
import { recordsHandlers } from '@/functions/src/records/handlers';
import { restrictionsHandlers } from '@/functions/src/restrictions/handlers';
import { rosterHandlers } from '@/functions/src/roster/handlers';
import { schoolHandlers } from '@/functions/src/school/handlers';
import { studentLogHandlers } from '@/functions/src/student-log/handlers';
import { transportHandlers } from '@/functions/src/transport/handlers';
import { visitsHandlers } from '@/functions/src/visits/handlers';
import type { CommandHandler } from './handler';

export const HANDLERS: { [Name in CommandName]: CommandHandler<Name> } = {
  ...accountHandlers,
  ...announcementsHandlers,
  ...attendanceHandlers,
  ...authorizationsHandlers,
  ...brigadesHandlers,
  ...carouselHandlers,
  ...credentialHandlers,
  ...documentsHandlers,
  ...eventsHandlers,
  ...exitValidationsHandlers,
  ...familyHandlers,
  ...gateHandlers,
  ...helpHandlers,
  ...invitationsHandlers,
  ...notificationsHandlers,
  ...peopleHandlers,
  ...pickupRequestsHandlers,
  ...printingHandlers,
  ...recordsHandlers,
  ...restrictionsHandlers,
  ...rosterHandlers,
  ...schoolHandlers,
  ...studentLogHandlers,
  ...transportHandlers,
  ...visitsHandlers,
};

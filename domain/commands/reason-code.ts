import type { AccountReason } from '@/domain/account/reasons';
import type { AttendanceReason } from '@/domain/attendance/reasons';
import type { AuthorizationsReason } from '@/domain/authorizations/reasons';
import type { BrigadesReason } from '@/domain/brigades/reasons';
import type { DocumentsReason } from '@/domain/documents/reasons';
import type { EventsReason } from '@/domain/events/reasons';
import type { ExitValidationReason } from '@/domain/exit-validations/reasons';
import type { FamilyReason } from '@/domain/family/reasons';
import type { GateReason } from '@/domain/gate/reasons';
import type { HelpReason } from '@/domain/help/reasons';
import type { InvitationsReason } from '@/domain/invitations/reasons';
import type { PeopleReason } from '@/domain/people/reasons';
import type { PickupRequestsReason } from '@/domain/pickup-requests/reasons';
import type { PrintingReason } from '@/domain/printing/reasons';
import type { RestrictionReason } from '@/domain/restrictions/reasons';
import type { RosterReason } from '@/domain/roster/reasons';
import type { SchoolReason } from '@/domain/school/reasons';
import type { TransportReason } from '@/domain/transport/reasons';
import type { VisitReason } from '@/domain/visits/reasons';
import type { MediaReason } from '@/domain/media/media';

/** Reasons that any request can have. The client produces the first three from a transport error. */
export type CommonReason =
  | 'offline'
  | 'sessionEnded'
  | 'serverError'
  | 'invalidInput'
  | 'forbidden'
  | 'notFound'
  | 'alreadyProcessed'
  | 'rateLimited';

export type ReasonCode =
  | CommonReason
  | MediaReason
  | AccountReason
  | AttendanceReason
  | AuthorizationsReason
  | BrigadesReason
  | DocumentsReason
  | EventsReason
  | ExitValidationReason
  | FamilyReason
  | GateReason
  | HelpReason
  | InvitationsReason
  | PeopleReason
  | PickupRequestsReason
  | PrintingReason
  | RestrictionReason
  | RosterReason
  | SchoolReason
  | TransportReason
  | VisitReason;

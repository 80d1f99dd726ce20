import { z } from 'zod';
import { accountCommands } from '@/domain/account/commands';
import { announcementsCommands } from '@/domain/announcements/commands';
import { attendanceCommands } from '@/domain/attendance/commands';
import { authorizationsCommands } from '@/domain/authorizations/commands';
import { brigadesCommands } from '@/domain/brigades/commands';
import { carouselCommands } from '@/domain/carousel/commands';
import { credentialCommands } from '@/domain/credential/commands';
import { documentsCommands } from '@/domain/documents/commands';
import { eventsCommands } from '@/domain/events/commands';
import { exitValidationsCommands } from '@/domain/exit-validations/commands';
import { familyCommands } from '@/domain/family/commands';
import { gateCommands } from '@/domain/gate/commands';
import { helpCommands } from '@/domain/help/commands';
import { invitationsCommands } from '@/domain/invitations/commands';
import { notificationsCommands } from '@/domain/notifications/commands';
import { peopleCommands } from '@/domain/people/commands';
import { pickupRequestsCommands } from '@/domain/pickup-requests/commands';
import { printingCommands } from '@/domain/printing/commands';
import { recordsCommands } from '@/domain/records/commands';
import { restrictionsCommands } from '@/domain/restrictions/commands';
import { rosterCommands } from '@/domain/roster/commands';
import { schoolCommands } from '@/domain/school/commands';
import { studentLogCommands } from '@/domain/student-log/commands';
import { transportCommands } from '@/domain/transport/commands';
import { visitsCommands } from '@/domain/visits/commands';
import type { CommandDefinition } from './define-command';

const definitions = {
  ...accountCommands,
  ...announcementsCommands,
  ...attendanceCommands,
  ...authorizationsCommands,
  ...brigadesCommands,
  ...carouselCommands,
  ...credentialCommands,
  ...documentsCommands,
  ...eventsCommands,
  ...exitValidationsCommands,
  ...familyCommands,
  ...gateCommands,
  ...helpCommands,
  ...invitationsCommands,
  ...notificationsCommands,
  ...peopleCommands,
  ...pickupRequestsCommands,
  ...printingCommands,
  ...recordsCommands,
  ...restrictionsCommands,
  ...rosterCommands,
  ...schoolCommands,
  ...studentLogCommands,
  ...transportCommands,
  ...visitsCommands,
};

export type CommandName = keyof typeof definitions;
export type CommandInput<Name extends CommandName> = z.input<(typeof definitions)[Name]['input']>;
export type ParsedCommandInput<Name extends CommandName> = z.output<(typeof definitions)[Name]['input']>;
export type CommandOutput<Name extends CommandName> = z.output<(typeof definitions)[Name]['output']>;

// The mapped type lets generic code index the table by name without a cast.
export const COMMANDS: {
  [Name in CommandName]: CommandDefinition<z.ZodType<ParsedCommandInput<Name>>, z.ZodType<CommandOutput<Name>>>;
} = definitions;

function isCommandName(name: unknown): name is CommandName {
  return typeof name === 'string' && Object.hasOwn(COMMANDS, name);
}

export const commandRequestSchema = z.object({
  name: z.custom<CommandName>(isCommandName, 'name is not a known command'),
  requestId: z.uuid(),
  input: z.unknown(),
});

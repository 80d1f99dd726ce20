import type { CommandName } from '@/domain/commands/command-table';
import { carouselHandlers } from '@/functions/src/carousel/handlers';
import { credentialHandlers } from '@/functions/src/credential/handlers';
import { gateHandlers } from '@/functions/src/gate/handlers';
import { notificationsHandlers } from '@/functions/src/notifications/handlers';
import type { CommandHandler } from './handler';

export const HANDLERS: { [Name in CommandName]: CommandHandler<Name> } = {
  ...carouselHandlers,
  ...credentialHandlers,
  ...gateHandlers,
  ...notificationsHandlers,
};

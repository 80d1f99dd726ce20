import { z } from 'zod';
import { type CommandDefinition, defineCommand } from '@/domain/commands/define-command';

/** Defines a command that only admins may run and that has no output. */
export function defineAdminCommand<Input extends z.ZodType>(input: Input): CommandDefinition<Input, z.ZodNull> {
  return defineCommand({ roles: ['admin'], input, output: z.null() });
}

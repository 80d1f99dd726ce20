import { type School, schoolsCollection } from '@/domain/school/school';
import type { CommandContext } from '@/functions/src/commands/context';
import { type Acceptance, acceptCommand } from '@/functions/src/commands/handler';

/** The input schema of each command that uses this handler limits `fields`. */
export async function updateSchool(
  { store, school }: CommandContext,
  fields: Partial<School>,
): Promise<Acceptance<null>> {
  store.set(schoolsCollection, { ...school, ...fields });
  return acceptCommand(null);
}

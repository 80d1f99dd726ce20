import { brigadesCollection, createMemberFields } from '@/domain/brigades/brigade';
import type { SchoolContext } from '@/functions/src/commands/context';

/** Removes the id and the copied name of a deleted account from every brigade, including past ones. */
export async function removeUserFromBrigades({ store }: Pick<SchoolContext, 'store'>, userId: string): Promise<void> {
  const brigades = await store.query(brigadesCollection, { where: [['userIds', 'array-contains', userId]] });
  for (const brigade of brigades) {
    const remainingMembers = brigade.members.filter(({ id }) => id !== userId);
    store.set(brigadesCollection, { ...brigade, ...createMemberFields(remainingMembers) });
  }
}

import type { SchoolContext } from '@/functions/src/commands/context';
import { linkCodesCollection } from './link-code';

export async function revokeLinkCode(
  { store, school }: Pick<SchoolContext, 'store' | 'school'>,
  studentId: string,
): Promise<void> {
  const [linkCode] = await store.query(linkCodesCollection, {
    where: [
      ['schoolId', '==', school.id],
      ['studentId', '==', studentId],
    ],
    limit: 1,
  });
  if (linkCode) store.delete(linkCodesCollection, linkCode.id);
}

import type { SeedContext } from '@/dev/seed/seed-context';
import { type Tutorial, tutorialsCollection } from '@/domain/help/tutorial';

const TUTORIALS: Pick<Tutorial, 'id' | 'title' | 'roles'>[] = [
  { id: 'welcome', title: 'Getting into Maple Grove', roles: [] },
  { id: 'pickup-line', title: 'How our pickup line works', roles: ['master', 'relative'] },
  { id: 'dismissal-duty', title: 'Your first dismissal duty', roles: ['staff', 'viewer'] },
];

export function seedHelp(context: SeedContext): void {
  TUTORIALS.forEach((tutorial, index) =>
    context.set(tutorialsCollection, {
      ...tutorial,
      url: `https://example.com/videos/${tutorial.id}`,
      createdAt: context.school.createdAt + index,
    }),
  );
}

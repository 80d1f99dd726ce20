import type { QuerySpec } from '@/domain/database/collection';
import type { CarouselEntry } from './carousel-entry';

export function createEntryQuery(schoolDay: string, status: CarouselEntry['status']): QuerySpec<CarouselEntry> {
  return {
    where: [
      ['schoolDay', '==', schoolDay],
      ['status', '==', status],
    ],
  };
}

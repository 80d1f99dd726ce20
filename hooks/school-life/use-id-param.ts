import { useLocalSearchParams } from 'expo-router';

import type { Collection, StoredDocument } from '@/domain/database/collection';
import { idSchema } from '@/domain/database/fields';
import { useDocument } from '@/hooks/data/use-document';
import type { Loadable } from '@/utils/loadable';

/** Returns the `[id]` segment of the screen's path, or null when a deep link supplies a malformed one. */
export function useIdParam(): string | null {
  return idSchema.safeParse(useLocalSearchParams().id).data ?? null;
}

/** Subscribes to the document that the `[id]` segment of the screen's path names. */
export function useParamDocument<T extends StoredDocument>(collection: Collection<T>): Loadable<T | null> {
  return useDocument(collection, useIdParam());
}

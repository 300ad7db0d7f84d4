import { queryOptions } from '@tanstack/react-query';

import { apiClient } from '../api/client';
import type { Item, Tasting } from '../api/schema';

export type CollectionItem = Omit<Item, 'ownerId'> & {
  /** A photo on this phone that has not been uploaded yet. */
  pendingPhotoName?: string;
};

export type CollectionTasting = Omit<Tasting, 'ownerId'>;

export interface Collection {
  items: CollectionItem[];
  tastings: CollectionTasting[];
}

/**
 * The collection as the server last reported it, without queued edits. Both lists are one query
 * because a tasting changes its item's quantity, so they are only correct together.
 */
export const collectionQuery = queryOptions({
  queryKey: ['collection'],
  queryFn: async ({ signal }): Promise<Collection> => {
    const [items, tastings] = await Promise.all([
      apiClient.get<Item[]>('/items', { signal }),
      apiClient.get<Tasting[]>('/tastings', { signal }),
    ]);
    return { items: items.data, tastings: tastings.data };
  },
});

import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { createQueryClient } from '../api/queryClient';
import type { PhotoGateway } from '../gateways/photoGateway';
import { createCachePersister } from './cachePersister';
import { EditQueue } from './editQueue';
import { createUserStorage, type KeyValueStorage } from './userStorage';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Refetches the query after queued edits have reached the server. */
      dependsOnCollection?: boolean;
      /** Keeps the query out of the cache on disk. */
      isTransient?: boolean;
    };
  }
}

/** The cached data and queued edits of one signed-in user. */
export interface SyncSession {
  queryClient: QueryClient;
  queue: EditQueue;
  /** Stops all requests and writes. The stored data stays. */
  close(): void;
  /** Closes the session, and deletes the user's cache, queue and photos from the phone. */
  deleteLocalData(): Promise<void>;
}

/** The default also drops a query whose last refetch failed, which would empty an offline app. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && !query.meta?.isTransient;
}

/** Restores the user's data and resumes the queue. Rejects if the queue cannot be read. */
export async function openSyncSession(
  userId: string,
  storage: KeyValueStorage,
  photos: PhotoGateway,
): Promise<SyncSession> {
  const queryClient = createQueryClient();
  const abortController = new AbortController();
  const { signal } = abortController;
  const queueStorage = createUserStorage(storage, userId, 'queue');
  const persister = createCachePersister(createUserStorage(storage, userId, 'cache'));
  const persistOptions = {
    queryClient,
    persister,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  };

  // The cache is a copy of the server's data, so a failure to read or write it loses nothing.
  const ignoreCacheError = (): void => {};
  await persistQueryClientRestore(persistOptions).catch(ignoreCacheError);

  const queue = new EditQueue({
    queryClient,
    storage: queueStorage,
    photos,
    signal,
    async saveCache() {
      if (signal.aborted) throw new Error(`The sync session of user ${userId} is closed`);
      await persistQueryClientSave(persistOptions).catch(ignoreCacheError);
    },
    onDrained() {
      void queryClient.invalidateQueries({
        predicate: (query) => query.meta?.dependsOnCollection === true,
      });
    },
  });
  await queue.restoreEdits();
  const stopPersisting = persistQueryClientSubscribe(persistOptions);

  function close(): void {
    stopPersisting();
    abortController.abort();
    queryClient.clear();
  }

  return {
    queryClient,
    queue,
    close,
    async deleteLocalData() {
      const queuedEdits = queue.listEdits();
      close();
      await Promise.all(queuedEdits.map((queuedEdit) => queue.discardEdit(queuedEdit)));
      await Promise.all([queueStorage.clear(), persister.removeClient(), photos.clearImageCache()]);
    },
  };
}

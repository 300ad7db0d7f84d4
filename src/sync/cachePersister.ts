import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { randomUUID } from 'expo-crypto';

import { areChunksEqual, joinChunks, splitIntoChunks, type Chunk } from './cacheChunks';
import type { UserStorage } from './userStorage';

const MANIFEST_KEY = 'manifest';

type StoredChunk = { key: string; chunk: Chunk };

function mapQueryData(
  client: PersistedClient,
  convertData: (queryHash: string, data: unknown) => unknown,
): PersistedClient {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: convertData(query.queryHash, query.state.data),
      // A failed refetch is not stored. An axios error also contains the session token.
      status: 'success' as const,
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  }));
  return { ...client, clientState: { queries, mutations: [] } };
}

/**
 * Stores the query cache as a manifest and immutable chunks. A save writes the changed chunks
 * under new keys, then the manifest, so the previous save stays whole if the app is killed.
 */
export function createCachePersister(storage: UserStorage): Persister {
  let storedChunksByName = new Map<string, StoredChunk>();
  const storedKeys = new Set<string>();
  let unsavedClient: PersistedClient | undefined;
  let lastOperation = Promise.resolve();

  function runInOrder(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function saveLatestClient(): Promise<void> {
    const client = unsavedClient;
    unsavedClient = undefined;
    if (!client) return;

    const chunksByName = new Map<string, StoredChunk>();
    const changedEntries: [string, Chunk][] = [];
    const manifest = mapQueryData(client, (queryHash, data) =>
      splitIntoChunks(queryHash, data).map(([name, chunk]) => {
        const stored = storedChunksByName.get(name);
        const key = stored && areChunksEqual(stored.chunk, chunk) ? stored.key : randomUUID();
        if (key !== stored?.key) changedEntries.push([key, chunk]);
        chunksByName.set(name, { key, chunk });
        return key;
      }),
    );

    changedEntries.forEach(([key]) => storedKeys.add(key));
    await storage.write(changedEntries);
    await storage.write([[MANIFEST_KEY, manifest]]);
    storedChunksByName = chunksByName;

    const referencedKeys = new Set([
      MANIFEST_KEY,
      ...[...chunksByName.values()].map(({ key }) => key),
    ]);
    const obsoleteKeys = [...storedKeys].filter((key) => !referencedKeys.has(key));
    await storage.remove(obsoleteKeys);
    obsoleteKeys.forEach((key) => storedKeys.delete(key));
  }

  return {
    persistClient(client) {
      unsavedClient = client;
      return runInOrder(saveLatestClient);
    },

    async restoreClient() {
      const values = await storage.readAll();
      values.forEach((_, key) => storedKeys.add(key));
      const manifest = values.get(MANIFEST_KEY) as PersistedClient | undefined;
      if (!manifest) return undefined;

      return mapQueryData(manifest, (queryHash, storedData) => {
        const keys = storedData as string[];
        const chunks = keys.map((key) => values.get(key) as Chunk);
        const data = joinChunks(queryHash, chunks);
        splitIntoChunks(queryHash, data).forEach(([name, chunk], index) => {
          storedChunksByName.set(name, { key: keys[index] as string, chunk });
        });
        return data;
      });
    },

    removeClient() {
      unsavedClient = undefined;
      return runInOrder(() => {
        storedChunksByName.clear();
        return storage.clear();
      });
    },
  };
}

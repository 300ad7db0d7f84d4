import { hashKey } from '@tanstack/react-query';

import { collectionQuery, type Collection } from './collection';

/** Android reads at most 2 MB per value, and one record can take 33 KB as JSON. */
const RECORDS_PER_CHUNK = 50;
const COLLECTION_QUERY_HASH = hashKey(collectionQuery.queryKey);

/** The values stored under one key. `field` names the list of the collection that they belong to. */
export interface Chunk {
  field?: keyof Collection;
  values: unknown[];
}

type NamedChunk = [name: string, chunk: Chunk];

/** Returns the chunks of a query's data, each with a name that is stable between saves. */
export function splitIntoChunks(queryHash: string, data: unknown): NamedChunk[] {
  if (queryHash !== COLLECTION_QUERY_HASH) return [[queryHash, { values: [data] }]];
  return (['items', 'tastings'] as const).flatMap((field) => {
    const records = (data as Collection)[field];
    return Array.from(
      { length: Math.ceil(records.length / RECORDS_PER_CHUNK) },
      (_, index): NamedChunk => [
        `${field}/${index}`,
        {
          field,
          values: records.slice(index * RECORDS_PER_CHUNK, (index + 1) * RECORDS_PER_CHUNK),
        },
      ],
    );
  });
}

export function joinChunks(queryHash: string, chunks: Chunk[]): unknown {
  if (queryHash !== COLLECTION_QUERY_HASH) return chunks[0]?.values[0];
  const joinField = (field: keyof Collection): unknown[] =>
    chunks.flatMap((chunk) => (chunk.field === field ? chunk.values : []));
  return { items: joinField('items'), tastings: joinField('tastings') };
}

/** react-query keeps the identity of unchanged records, so references are enough to compare. */
export function areChunksEqual(first: Chunk, second: Chunk): boolean {
  return (
    first.values.length === second.values.length &&
    first.values.every((value, index) => value === second.values[index])
  );
}

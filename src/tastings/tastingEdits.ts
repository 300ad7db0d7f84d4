import { randomUUID } from 'expo-crypto';

import type { CollectionTasting } from '../sync/collection';
import type { Edit } from '../sync/edits';
import { pickChangedFields } from '../utils/objects';
import type { TastingFormOutput } from './tastingSchema';

/** Returns the edits that save the tasting form. `initialTasting` is undefined for a new one. */
export function createTastingEdits(
  initialTasting: CollectionTasting | undefined,
  values: TastingFormOutput,
): Edit[] {
  if (!initialTasting) return [{ type: 'createTasting', id: randomUUID(), values }];
  const { at, rating, notes } = values;
  const changes = pickChangedFields(initialTasting, { at, rating, notes });
  if (Object.keys(changes).length === 0) return [];
  return [{ type: 'updateTasting', id: initialTasting.id, values: changes }];
}

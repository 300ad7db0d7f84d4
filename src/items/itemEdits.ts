import { randomUUID } from 'expo-crypto';

import type { PhotoGateway } from '../gateways/photoGateway';
import type { CollectionItem } from '../sync/collection';
import type { Edit } from '../sync/edits';
import { pickChangedFields } from '../utils/objects';
import type { ItemFormOutput } from './itemSchema';

/**
 * Returns the edits that save the item form. `initialItem` is the item as it was when the form
 * opened, so that a field changed meanwhile on another phone is not overwritten.
 */
export async function createItemEdits(
  initialItem: CollectionItem | undefined,
  { price, photoUri, ...fields }: ItemFormOutput,
  photos: PhotoGateway,
): Promise<Edit[]> {
  const id = initialItem?.id ?? randomUUID();
  const values = { ...fields, ...price };
  const edits: Edit[] = [];

  if (initialItem) {
    const changes = pickChangedFields(initialItem, values);
    if (Object.keys(changes).length > 0) edits.push({ type: 'updateItem', id, values: changes });
  } else {
    edits.push({ type: 'createItem', id, values });
  }
  if (photoUri !== undefined) {
    const photoName = photoUri && (await photos.storePhoto(photoUri));
    edits.push({ type: 'setItemPhoto', id, photoName });
  }
  return edits;
}

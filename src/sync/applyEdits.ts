import type { Collection, CollectionItem, CollectionTasting } from './collection';
import type { Edit, QueuedEdit } from './edits';

interface Records {
  items: Map<string, CollectionItem>;
  tastings: Map<string, CollectionTasting>;
}

/** The fields of the edited record that the server returned. */
export interface EditResult {
  item?: Partial<CollectionItem>;
  tasting?: Partial<CollectionTasting>;
}

function updateRecord<Value>(
  records: Map<string, Value>,
  id: string,
  changes: Partial<Value>,
): void {
  const record = records.get(id);
  if (record) records.set(id, { ...record, ...changes });
}

function describeItem(
  item: CollectionItem,
): Pick<CollectionTasting, 'itemName' | 'itemBrand' | 'category'> {
  return { itemName: item.name, itemBrand: item.brand, category: item.category };
}

function copyItemToTastings({ items, tastings }: Records, itemId: string): void {
  const item = items.get(itemId);
  if (!item) return;
  for (const tasting of tastings.values()) {
    if (tasting.itemId === itemId) updateRecord(tastings, tasting.id, describeItem(item));
  }
}

function createTasting(
  { items, tastings }: Records,
  { id, values: { reduceQuantity, ...values } }: Extract<Edit, { type: 'createTasting' }>,
  { itemName, queuedAt }: QueuedEdit,
): void {
  if (tastings.has(id)) return;
  const item = items.get(values.itemId);
  // If another phone deleted the item, its brand and category arrive with the server's response.
  const description = item
    ? describeItem(item)
    : { itemName, itemBrand: '', category: 'cigar' as const };
  tastings.set(id, { id, ...values, ...description, createdAt: queuedAt });
  if (item && reduceQuantity) {
    updateRecord(items, item.id, { quantity: Math.max(0, item.quantity - 1) });
  }
}

/** Idempotent, because the server may already have applied an edit whose response was lost. */
function applyEdit(records: Records, queuedEdit: QueuedEdit): void {
  const { items, tastings } = records;
  const { edit, queuedAt } = queuedEdit;
  switch (edit.type) {
    case 'createItem':
      if (items.has(edit.id)) return;
      items.set(edit.id, { id: edit.id, ...edit.values, photoUrl: null, createdAt: queuedAt });
      return;
    case 'updateItem':
      updateRecord(items, edit.id, edit.values);
      return copyItemToTastings(records, edit.id);
    case 'deleteItem':
      items.delete(edit.id);
      return;
    case 'setItemPhoto':
      return updateRecord(items, edit.id, {
        photoUrl: null,
        pendingPhotoName: edit.photoName ?? undefined,
      });
    case 'createTasting':
      return createTasting(records, edit, queuedEdit);
    case 'updateTasting':
      return updateRecord(tastings, edit.id, edit.values);
    case 'deleteTasting':
      tastings.delete(edit.id);
  }
}

function updateCollection(collection: Collection, update: (records: Records) => void): Collection {
  const records = {
    items: new Map(collection.items.map((item) => [item.id, item])),
    tastings: new Map(collection.tastings.map((tasting) => [tasting.id, tasting])),
  };
  update(records);
  return { items: [...records.items.values()], tastings: [...records.tastings.values()] };
}

/** Returns the collection as it will be once the server has accepted `queuedEdits`. */
export function applyEdits(collection: Collection, queuedEdits: QueuedEdit[]): Collection {
  if (queuedEdits.length === 0) return collection;
  return updateCollection(collection, (records) => {
    queuedEdits.forEach((queuedEdit) => applyEdit(records, queuedEdit));
  });
}

/** Applies an edit that the server accepted. Where `result` differs from the edit, it wins. */
export function applyAcceptedEdit(
  collection: Collection,
  queuedEdit: QueuedEdit,
  result: EditResult,
): Collection {
  return updateCollection(collection, (records) => {
    applyEdit(records, queuedEdit);
    if (result.item) updateRecord(records.items, queuedEdit.edit.id, result.item);
    if (result.tasting) updateRecord(records.tastings, queuedEdit.edit.id, result.tasting);
  });
}

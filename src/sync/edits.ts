import type {
  ErrorCode,
  ItemCreate,
  ItemUpdate,
  TastingCreate,
  TastingUpdate,
} from '../api/schema';

/** A change to the collection. `id` is the item or tasting that it affects. */
export type Edit =
  | { type: 'createItem'; id: string; values: Required<Omit<ItemCreate, 'id'>> }
  | { type: 'updateItem'; id: string; values: ItemUpdate }
  | { type: 'deleteItem'; id: string }
  | { type: 'setItemPhoto'; id: string; photoName: string | null }
  | { type: 'createTasting'; id: string; values: Required<Omit<TastingCreate, 'id'>> }
  | { type: 'updateTasting'; id: string; values: TastingUpdate }
  | { type: 'deleteTasting'; id: string };

/** The stored form of an edit. A change to this shape requires a new `STORAGE_FORMAT_VERSION`. */
export interface QueuedEdit {
  sequence: number;
  queuedAt: string;
  /** Identifies the edit to the user, even after its item is gone. */
  itemName: string;
  edit: Edit;
  /** Present once the server has refused the edit. */
  rejection?: { code?: ErrorCode };
}

export class EditRejectedError extends Error {
  constructor(readonly code?: ErrorCode) {
    super(`The edit was rejected with code ${code}`);
  }
}

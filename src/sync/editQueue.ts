import type { QueryClient } from '@tanstack/react-query';

import {
  getErrorCode,
  getErrorStatus,
  getRetryAfterSeconds,
  isRetryableError,
} from '../api/errors';
import type { PhotoGateway } from '../gateways/photoGateway';
import { applyAcceptedEdit, type EditResult } from './applyEdits';
import { collectionQuery } from './collection';
import {
  EDIT_MUTATION_KEY,
  findEditMutations,
  getQueuedEdit,
  hydrateEdits,
  type EditMutation,
} from './editMutations';
import { EditRejectedError, type Edit, type QueuedEdit } from './edits';
import { sendEdit } from './sendEdit';
import type { UserStorage } from './userStorage';

const MAX_RETRY_DELAY_MS = 30_000;

interface EditQueueOptions {
  queryClient: QueryClient;
  storage: UserStorage;
  photos: PhotoGateway;
  /** Aborted when the session ends. Stored edits stay for the same user's next session. */
  signal: AbortSignal;
  saveCache: () => Promise<void>;
  /** Called when the last pending edit has been accepted or rejected. */
  onDrained: () => void;
}

/** Sends edits in order as react-query mutations. Each is on disk until the server accepts it. */
export class EditQueue {
  private nextSequence = 1;
  private isRefetchRequired = false;

  constructor(private readonly options: EditQueueOptions) {
    options.queryClient.setMutationDefaults(EDIT_MUTATION_KEY, {
      mutationFn: (queuedEdit: QueuedEdit) => this.processEdit(queuedEdit),
      networkMode: 'online',
      gcTime: Infinity,
      retry: (_, error) => !options.signal.aborted && !(error instanceof EditRejectedError),
      retryDelay: (failureCount, error) =>
        (getRetryAfterSeconds(error) ?? 0) * 1000 ||
        Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
      onSettled: (_, error, queuedEdit) => this.finishEdit(queuedEdit, error),
    });
  }

  async restoreEdits(): Promise<void> {
    const queuedEdits = [...(await this.options.storage.readAll()).values()] as QueuedEdit[];
    queuedEdits.sort((first, second) => first.sequence - second.sequence);
    this.nextSequence = (queuedEdits.at(-1)?.sequence ?? 0) + 1;
    this.startEdits(queuedEdits);
  }

  /** Resolves once the edits are on disk. If the write fails, none of them is queued. */
  async enqueueEdits(itemName: string, edits: Edit[]): Promise<void> {
    const queuedAt = new Date().toISOString();
    const queuedEdits = edits.map((edit) => ({
      sequence: this.nextSequence++,
      queuedAt,
      itemName,
      edit,
    }));
    await this.writeEdits(queuedEdits);
    this.startEdits(queuedEdits);
  }

  /** Moves a rejected edit to the end of the queue. */
  async retryEdit(queuedEdit: QueuedEdit): Promise<void> {
    await this.enqueueEdits(queuedEdit.itemName, [queuedEdit.edit]);
    await this.options.storage.remove([String(queuedEdit.sequence)]);
    this.removeMutation(queuedEdit);
  }

  async discardEdit(queuedEdit: QueuedEdit): Promise<void> {
    await this.deleteStoredEdit(queuedEdit);
    this.removeMutation(queuedEdit);
  }

  listEdits(): QueuedEdit[] {
    return findEditMutations(this.options.queryClient).map(getQueuedEdit);
  }

  private writeEdits(queuedEdits: QueuedEdit[]): Promise<void> {
    return this.options.storage.write(
      queuedEdits.map((queuedEdit) => [String(queuedEdit.sequence), queuedEdit]),
    );
  }

  private startEdits(queuedEdits: QueuedEdit[]): void {
    hydrateEdits(this.options.queryClient, queuedEdits);
    void this.options.queryClient.resumePausedMutations();
  }

  private async processEdit(queuedEdit: QueuedEdit): Promise<void> {
    const { edit } = queuedEdit;
    // A photo can be uploaded only after its item exists.
    if (edit.type === 'setItemPhoto')
      await this.findItemCreation(edit.id)
        ?.continue()
        .catch(() => {});

    let result: EditResult | undefined;
    try {
      result = await sendEdit(edit, this.options.photos, this.options.signal);
    } catch (error) {
      // A cancelled request counts as a network error, and a 401 ends the session.
      if (isRetryableError(error) || getErrorStatus(error) === 401) throw error;
      const code = getErrorCode(error);
      if (!(code === 'NOT_FOUND' && this.isObsolete(edit))) {
        await this.writeEdits([{ ...queuedEdit, rejection: { code } }]);
        this.isRefetchRequired = true;
        throw new EditRejectedError(code);
      }
    }
    await this.storeAcceptedEdit(queuedEdit, result ?? {});
    await this.deleteStoredEdit(queuedEdit);
  }

  /** True if a missing record leaves `edit` with nothing to do, and the user with nothing to keep. */
  private isObsolete(edit: Edit): boolean {
    if (edit.type === 'setItemPhoto') return !this.findItemCreation(edit.id);
    return edit.type === 'deleteItem' || edit.type === 'deleteTasting';
  }

  private findItemCreation(itemId: string): EditMutation | undefined {
    return findEditMutations(this.options.queryClient).find((mutation) => {
      const { edit } = getQueuedEdit(mutation);
      return edit.type === 'createItem' && edit.id === itemId;
    });
  }

  private async storeAcceptedEdit(queuedEdit: QueuedEdit, result: EditResult): Promise<void> {
    const { queryClient, saveCache } = this.options;
    // A refetch that started before the edit arrived would overwrite it with older data.
    if (queryClient.isFetching(collectionQuery) > 0) {
      this.isRefetchRequired = true;
      await queryClient.cancelQueries(collectionQuery);
    }
    queryClient.setQueryData(
      collectionQuery.queryKey,
      (collection) => collection && applyAcceptedEdit(collection, queuedEdit, result),
    );
    await saveCache();
  }

  private async deleteStoredEdit({ sequence, edit }: QueuedEdit): Promise<void> {
    await this.options.storage.remove([String(sequence)]);
    if (edit.type === 'setItemPhoto' && edit.photoName) {
      this.options.photos.deletePhoto(edit.photoName);
    }
  }

  private removeMutation({ sequence }: QueuedEdit): void {
    const { queryClient } = this.options;
    const mutation = findEditMutations(queryClient).find(
      ({ state }) => state.variables?.sequence === sequence,
    );
    if (mutation) queryClient.getMutationCache().remove(mutation);
  }

  private finishEdit(queuedEdit: QueuedEdit, error: Error | null): void {
    const { queryClient, signal, onDrained } = this.options;
    if (signal.aborted) return;
    if (!error) this.removeMutation(queuedEdit);

    const hasPendingEdits = this.listEdits().some(
      ({ sequence, rejection, edit }) =>
        sequence !== queuedEdit.sequence && !rejection && edit.type !== 'setItemPhoto',
    );
    if (hasPendingEdits) return;
    if (this.isRefetchRequired) void queryClient.invalidateQueries(collectionQuery);
    this.isRefetchRequired = false;
    onDrained();
  }
}

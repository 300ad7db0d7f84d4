import { hydrate, type Mutation, type QueryClient } from '@tanstack/react-query';

import { EditRejectedError, type QueuedEdit } from './edits';

export const EDIT_MUTATION_KEY = ['collectionEdit'];

export type EditMutation = Mutation<void, Error, QueuedEdit>;

/** Returns the pending and rejected edits' mutations, oldest first. */
export function findEditMutations(queryClient: QueryClient): EditMutation[] {
  const mutations = queryClient.getMutationCache().findAll({
    mutationKey: EDIT_MUTATION_KEY,
    predicate: ({ state }) => state.status !== 'success',
  });
  return mutations as EditMutation[];
}

/** Returns the edit of a mutation, with its rejection if the server refused it. */
export function getQueuedEdit({ state }: Pick<Mutation, 'state'>): QueuedEdit {
  const queuedEdit = state.variables as QueuedEdit;
  return state.error instanceof EditRejectedError
    ? { ...queuedEdit, rejection: { code: state.error.code } }
    : queuedEdit;
}

/** Adds stored edits to the mutation cache. Pending ones are paused, so that they can be resumed. */
export function hydrateEdits(queryClient: QueryClient, queuedEdits: QueuedEdit[]): void {
  hydrate(queryClient, {
    mutations: queuedEdits.map((queuedEdit) => ({
      mutationKey: EDIT_MUTATION_KEY,
      // A scope runs serially. Photos have their own, so a slow upload delays no other edit.
      scope: { id: queuedEdit.edit.type === 'setItemPhoto' ? 'photos' : 'records' },
      state: {
        variables: queuedEdit,
        status: queuedEdit.rejection ? 'error' : 'pending',
        isPaused: !queuedEdit.rejection,
        error: queuedEdit.rejection ? new EditRejectedError(queuedEdit.rejection.code) : null,
        submittedAt: Date.parse(queuedEdit.queuedAt),
        context: undefined,
        data: undefined,
        failureCount: 0,
        failureReason: null,
      },
    })),
  });
}

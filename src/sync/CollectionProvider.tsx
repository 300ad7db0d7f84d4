import { useIsFocused } from '@react-navigation/native';
import { useMutationState, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createContext,
  use,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { applyEdits } from './applyEdits';
import { collectionQuery, type Collection } from './collection';
import { EDIT_MUTATION_KEY, getQueuedEdit } from './editMutations';
import type { QueuedEdit } from './edits';

/** `data` includes the pending edits. */
interface CollectionState extends Pick<
  UseQueryResult<Collection>,
  'data' | 'error' | 'isPaused' | 'refetch'
> {
  /** The ids of the items and tastings that have a pending edit. */
  unsyncedIds: Set<string>;
}

const CollectionContext = createContext<CollectionState | null>(null);

/** Applies the pending edits once for all screens. */
export function CollectionProvider({ children }: PropsWithChildren): ReactElement {
  const { data: serverCollection, error, isPaused, refetch } = useQuery(collectionQuery);
  const pendingEdits = useQueuedEdits('pending');
  const data = useMemo(
    () => serverCollection && applyEdits(serverCollection, pendingEdits),
    [serverCollection, pendingEdits],
  );
  const state = useMemo(() => {
    const unsyncedIds = new Set(pendingEdits.map(({ edit }) => edit.id));
    return { data, error, isPaused, refetch, unsyncedIds };
  }, [data, error, isPaused, refetch, pendingEdits]);
  return <CollectionContext value={state}>{children}</CollectionContext>;
}

/** Withholds changes from a covered screen, so that a save does not sort and sum every list. */
export function ScreenCollectionProvider({ children }: PropsWithChildren): ReactElement {
  const latestState = useCollection();
  const [state, setState] = useState(latestState);
  if (useIsFocused() && state !== latestState) setState(latestState);
  return <CollectionContext value={state}>{children}</CollectionContext>;
}

export function useCollection(): CollectionState {
  const collection = use(CollectionContext);
  if (!collection) throw new Error('useCollection requires a CollectionProvider');
  return collection;
}

export function useQueuedEdits(status: 'pending' | 'error'): QueuedEdit[] {
  return useMutationState({
    filters: { mutationKey: EDIT_MUTATION_KEY, status },
    select: getQueuedEdit,
  });
}

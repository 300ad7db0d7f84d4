import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  QueryClientProvider,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useGateways } from '../gateways/gateways';
import { applyEdits } from './applyEdits';
import { collectionQuery, type Collection } from './collection';
import { EDIT_MUTATION_KEY, getQueuedEdit } from './editMutations';
import type { QueuedEdit } from './edits';
import { openSyncSession, type SyncSession } from './syncSession';

/** `data` includes the pending edits. */
type CollectionState = Pick<UseQueryResult<Collection>, 'data' | 'error' | 'isPaused' | 'refetch'>;

const SyncSessionContext = createContext<SyncSession | null>(null);
const CollectionContext = createContext<CollectionState | null>(null);

interface Props extends PropsWithChildren {
  userId: string;
  renderError: (retry: () => void) => ReactNode;
}

/** Renders `children` once the user's cache and queue are restored. */
export function SyncProvider({ userId, renderError, children }: Props): ReactNode {
  const { photos } = useGateways();
  const [session, setSession] = useState<SyncSession | 'opening' | 'failed'>('opening');
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const opening = openSyncSession(userId, AsyncStorage, photos);
    opening.then(setSession, () => setSession('failed'));
    return () =>
      void opening.then(
        (openedSession) => openedSession.close(),
        () => {},
      );
  }, [userId, photos, attemptCount]);

  if (session === 'opening') return null;
  if (session === 'failed') return renderError(() => setAttemptCount(attemptCount + 1));
  return (
    <SyncSessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <CollectionProvider>{children}</CollectionProvider>
      </QueryClientProvider>
    </SyncSessionContext>
  );
}

/** Applies the pending edits once for all screens. */
function CollectionProvider({ children }: PropsWithChildren): ReactElement {
  const { data: serverCollection, error, isPaused, refetch } = useQuery(collectionQuery);
  const pendingEdits = useQueuedEdits('pending');
  const data = useMemo(
    () => serverCollection && applyEdits(serverCollection, pendingEdits),
    [serverCollection, pendingEdits],
  );
  const state = useMemo(
    () => ({ data, error, isPaused, refetch }),
    [data, error, isPaused, refetch],
  );
  return <CollectionContext value={state}>{children}</CollectionContext>;
}

export function useQueuedEdits(status: 'pending' | 'error'): QueuedEdit[] {
  return useMutationState({
    filters: { mutationKey: EDIT_MUTATION_KEY, status },
    select: getQueuedEdit,
  });
}

/** Returns the ids of the items and tastings that have a pending edit. */
export function useUnsyncedIds(): Set<string> {
  const pendingEdits = useQueuedEdits('pending');
  return useMemo(() => new Set(pendingEdits.map(({ edit }) => edit.id)), [pendingEdits]);
}

export function useSyncSession(): SyncSession {
  const session = use(SyncSessionContext);
  if (!session) throw new Error('useSyncSession requires a SyncProvider');
  return session;
}

export function useCollection(): CollectionState {
  const collection = use(CollectionContext);
  if (!collection) throw new Error('useCollection requires a SyncProvider');
  return collection;
}

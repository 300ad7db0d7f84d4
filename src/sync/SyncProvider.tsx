import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { useGateways } from '../gateways/gateways';
import { CollectionProvider } from './CollectionProvider';
import { openSyncSession, type SyncSession } from './syncSession';

const SyncSessionContext = createContext<SyncSession | null>(null);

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

export function useSyncSession(): SyncSession {
  const session = use(SyncSessionContext);
  if (!session) throw new Error('useSyncSession requires a SyncProvider');
  return session;
}

import { useLayoutEffect } from 'react';

import { applyUserPreferences, resetPreferences } from '../store/preferencesStore';
import { useUser } from './userQueries';

/** Applies the account's preferences while it is signed in, and the phone's afterwards. */
export function useUserPreferencesSync(): void {
  const { data: user } = useUser();
  useLayoutEffect(() => {
    if (user) applyUserPreferences(user);
  }, [user]);
  useLayoutEffect(() => resetPreferences, []);
}

import { useLayoutEffect } from 'react';

import { applyUserPreferences } from '../store/preferencesStore';
import { useUser } from './userQueries';

/** Applies the account's preferences to the app whenever the user record changes. */
export function useUserPreferencesSync(): void {
  const { data: user } = useUser();
  useLayoutEffect(() => {
    if (user) applyUserPreferences(user);
  }, [user]);
}

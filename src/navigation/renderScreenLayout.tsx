import type { ReactElement } from 'react';

import { ScreenCollectionProvider } from '../sync/CollectionProvider';

/** The `screenLayout` of every signed-in navigator. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenCollectionProvider>{children}</ScreenCollectionProvider>;
}

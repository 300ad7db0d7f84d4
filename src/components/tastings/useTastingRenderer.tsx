import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import type { CollectionTasting } from '../../sync/collection';
import { useCollection } from '../../sync/CollectionProvider';
import { TastingRow } from './TastingRow';

/** Returns the `renderItem` of a list whose tastings open their form when pressed. */
export function useTastingRenderer(options: {
  hidesItem: boolean;
}): (info: { item: CollectionTasting }) => ReactElement {
  const { hidesItem } = options;
  const navigation = useNavigation();
  const { unsyncedIds } = useCollection();
  const openTasting = useCallback(
    (tastingId: string) => navigation.navigate('TastingForm', { tastingId }),
    [navigation],
  );
  return useCallback(
    ({ item: tasting }) => (
      <TastingRow
        tasting={tasting}
        hidesItem={hidesItem}
        isUnsynced={unsyncedIds.has(tasting.id)}
        onPress={openTasting}
      />
    ),
    [hidesItem, unsyncedIds, openTasting],
  );
}

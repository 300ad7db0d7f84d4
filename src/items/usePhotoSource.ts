import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { getApiUrl } from '../api/client';
import { getSession } from '../auth/authStore';
import { useGateways } from '../gateways/gateways';
import type { CollectionItem } from '../sync/collection';

export type ItemPhoto = Partial<Pick<CollectionItem, 'photoUrl' | 'pendingPhotoName'>>;

/** Returns the item's photo, from this phone until it is uploaded, or null if it has none. */
export function usePhotoSource(
  { photoUrl, pendingPhotoName }: ItemPhoto,
  size: 'thumbnail' | 'full',
): ImageSource | null {
  const { photos } = useGateways();
  return useMemo(() => {
    if (pendingPhotoName) return { uri: photos.getPhotoUri(pendingPhotoName) };
    if (!photoUrl) return null;
    return {
      uri: `${getApiUrl()}${photoUrl}?size=${size}`,
      headers: { Authorization: `Bearer ${getSession()?.token}` },
    };
  }, [photos, photoUrl, pendingPhotoName, size]);
}

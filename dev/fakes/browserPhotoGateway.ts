import { randomUUID } from 'expo-crypto';

import { pickPhoto, resizePhoto, type PhotoGateway } from '../../src/gateways/photoGateway';

const KEY_PREFIX = 'vitrine.photo.';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function convertToDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.readAsDataURL(blob);
  });
}

/** Keeps pending photos in localStorage, since a browser has no document directory. */
export function createBrowserPhotoGateway(): PhotoGateway {
  const getPhotoUri = (photoName: string): string =>
    localStorage.getItem(KEY_PREFIX + photoName) ?? '';
  return {
    pickPhoto,
    resizePhoto,
    getPhotoUri,
    async storePhoto(uri) {
      const photoName = randomUUID();
      localStorage.setItem(KEY_PREFIX + photoName, await convertToDataUrl(await fetchBlob(uri)));
      return photoName;
    },
    readPhoto: (photoName) => fetchBlob(getPhotoUri(photoName)),
    deletePhoto: (photoName) => localStorage.removeItem(KEY_PREFIX + photoName),
    async clearImageCache() {},
  };
}

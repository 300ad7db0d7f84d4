import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createFormDataFile } from './formDataFile';

/** Photos are stored by name, because iOS moves the app's directories on an update. */
export interface PhotoGateway {
  /** Resolves to the chosen image's URI, or to null if the user cancels. */
  pickPhoto(): Promise<string | null>;
  /** Resolves to the URI of a temporary, downscaled JPEG. Rejects if `uri` is not an image. */
  resizePhoto(uri: string): Promise<string>;
  /** Copies a temporary photo to a directory that the system never clears, and returns its name. */
  storePhoto(uri: string): Promise<string>;
  getPhotoUri(photoName: string): string;
  /** Returns a stored photo as a `FormData` value. Rejects if the file is missing. */
  readPhoto(photoName: string): Promise<Blob>;
  deletePhoto(photoName: string): void;
  /** Deletes the downloaded copies of uploaded photos. */
  clearImageCache(): Promise<void>;
}

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

export async function resizePhoto(uri: string): Promise<string> {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) > MAX_SIDE_PIXELS) {
    const size =
      image.width > image.height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS };
    image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri ?? null;
}

export function createPhotoGateway(): PhotoGateway {
  const directory = new Directory(Paths.document, 'pending-photos');
  return {
    pickPhoto,
    resizePhoto,
    async storePhoto(uri) {
      const photoName = `${randomUUID()}.jpg`;
      directory.create({ idempotent: true });
      await new File(uri).copy(new File(directory, photoName));
      return photoName;
    },
    getPhotoUri: (photoName) => new File(directory, photoName).uri,
    async readPhoto(photoName) {
      const file = new File(directory, photoName);
      if (!file.exists) throw new Error(`The stored photo ${photoName} does not exist`);
      return createFormDataFile({ uri: file.uri, name: photoName, type: 'image/jpeg' });
    },
    deletePhoto(photoName) {
      const file = new File(directory, photoName);
      if (file.exists) file.delete();
    },
    async clearImageCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}

import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { createPhotoGateway } from '../../src/gateways/photoGateway';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width, height) {
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ width, height, saveAsync: async () => ({ uri: 'resized.jpg' }) }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

function createCachedFile() {
  const file = new File(Paths.cache, 'resized.jpg');
  file.write('jpeg bytes');
  return file;
}

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])('a photo of %d × %d is resized with %j', async (width, height, expectedCalls) => {
  const context = mockImage(width, height);
  await createPhotoGateway().resizePhoto('original.jpg');
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a stored photo outlives the cache directory', async () => {
  const photos = createPhotoGateway();
  const cachedFile = createCachedFile();
  const photoName = await photos.storePhoto(cachedFile.uri);
  cachedFile.delete();
  expect(await photos.readPhoto(photoName)).toEqual({
    uri: expect.stringContaining(Paths.document.uri),
    name: photoName,
    type: 'image/jpeg',
  });
});

test('a deleted photo cannot be read', async () => {
  const photos = createPhotoGateway();
  const photoName = await photos.storePhoto(createCachedFile().uri);
  photos.deletePhoto(photoName);
  await expect(photos.readPhoto(photoName)).rejects.toThrow('does not exist');
});

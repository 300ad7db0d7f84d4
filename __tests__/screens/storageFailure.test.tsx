import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createFakePhotoGateway } from '../support/collectionFactories';
import { fillField, getRequestBodies, pressButton, renderApp } from '../support/renderApp';

const DISK_FULL_ERROR = new Error('database or disk is full');
const FAILURE_MESSAGE = /couldn’t be saved on your phone/;

async function fillItemForm(gateways) {
  await renderApp(gateways);
  await pressButton('Add items without a cabinet');
  await fillField('Name', 'Siglo VI');
  await fillField('Unit price', '50');
}

describe('after a failed write of the queue', () => {
  beforeEach(async () => {
    await fillItemForm();
    AsyncStorage.multiSet.mockRejectedValueOnce(DISK_FULL_ERROR);
    await pressButton('Save');
  });

  test('the failure is shown', () => {
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('the form stays open with its text', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Siglo VI');
  });

  test('saving again creates one item', async () => {
    await pressButton('Save');
    expect(getRequestBodies('post', '/items')).toMatchObject([{ name: 'Siglo VI' }]);
  });
});

test('a photo that cannot be stored fails the whole save', async () => {
  const photos = createFakePhotoGateway();
  photos.storePhoto.mockRejectedValue(DISK_FULL_ERROR);
  await fillItemForm({ photos });
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await pressButton('Save');
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(getRequestBodies('post', '/items')).toEqual([]);
});

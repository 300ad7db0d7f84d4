import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePhotoGateway, createItem, createTasting } from '../support/collectionFactories';
import { createUser } from '../support/factories';
import { FakeCollectionApi } from '../support/FakeCollectionApi';
import {
  advanceTime,
  fillField,
  getRequestBodies,
  mockApi,
  pressButton,
  pressByRole,
  renderApp,
  setOnline,
} from '../support/renderApp';

async function openCollection(collection = { items: [createItem()] }, gatewayOverrides = {}) {
  const api = new FakeCollectionApi(mockApi, collection);
  const gateways = await renderApp(gatewayOverrides);
  await pressByRole('tab', 'Collection');
  return { api, ...gateways };
}

async function openItemForm(gatewayOverrides) {
  const context = await openCollection(undefined, gatewayOverrides);
  await pressButton(/1964 Exclusivo/);
  await pressButton('Edit item');
  return context;
}

async function openTastingForm(item) {
  const context = await openCollection({ items: [item] });
  if (item.quantity === 0) await pressByRole('radio', 'Finished');
  await pressButton(/1964 Exclusivo/);
  await pressButton('Log a tasting');
  return context;
}

describe('Item Form', () => {
  test('sends only the changed field', async () => {
    await openItemForm();
    await fillField('Quantity', '7');
    await pressButton('Save');
    expect(getRequestBodies('patch', '/items/item-1')).toEqual([{ quantity: 7 }]);
  });

  test('shows the total while a decimal comma is typed', async () => {
    await openItemForm();
    await fillField('Unit price', '5,99');
    expect(screen.getByTestId('total-value')).toHaveTextContent('$71.88');
  });

  test('blocks a price that is no number', async () => {
    const { api } = await openItemForm();
    await fillField('Unit price', 'abc');
    await pressButton('Save');
    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
    expect(api.writes).toEqual([]);
  });

  test('asks before discarding changes', async () => {
    await openItemForm();
    await fillField('Quantity', '7');
    await pressButton('Go back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('7');
  });

  test('deletes only after a confirmation', async () => {
    const { api } = await openItemForm();
    await pressButton('Delete item');
    expect(api.writes).toEqual([]);
    await pressButton('Delete');
    expect(api.writes).toEqual(['DELETE /items/item-1']);
  });

  test('stores the resized photo outside the cache directory', async () => {
    const { photos, api } = await openItemForm();
    await pressButton('Add a photo');
    await pressButton('Choose from library');
    await pressButton('Save');
    expect(photos.storePhoto).toHaveBeenCalledWith('file:///cache/resized.jpg');
    expect(api.writes).toEqual(['POST /media']);
  });

  test('refuses a file that is no image', async () => {
    const photos = createFakePhotoGateway();
    photos.resizePhoto.mockRejectedValue(new Error('cannot decode the image'));
    await openItemForm({ photos });
    await pressButton('Add a photo');
    await pressButton('Choose from library');
    expect(screen.getByText(/isn’t a photo/)).toBeOnTheScreen();
  });
});

describe('Tasting Form', () => {
  test('reduces the quantity at once while offline', async () => {
    await openTastingForm(createItem({ quantity: 12 }));
    await setOnline(false);
    await pressByRole('radio', '4 of 5');
    fireEvent(screen.getByLabelText('Reduce quantity by 1'), 'valueChange', true);
    await pressButton('Save');
    expect(screen.getByTestId('item-quantity')).toHaveTextContent('11');
  });

  test('cannot reduce a quantity of 0', async () => {
    await openTastingForm(createItem({ quantity: 0 }));
    const { props } = screen.getByLabelText('Reduce quantity by 1');
    // Android's native switch has `enabled` where iOS's has `disabled`.
    expect(props.disabled ?? !props.enabled).toBe(true);
  });

  test('requires a rating', async () => {
    await openTastingForm(createItem());
    await pressButton('Save');
    expect(screen.getByText('Choose a rating.')).toBeOnTheScreen();
  });

  test('celebrates a new level', async () => {
    await openTastingForm(createItem());
    mockApi.onGet('/me').reply(200, createUser({ points: 105 }));
    await pressByRole('radio', '4 of 5');
    await pressButton('Save');
    expect(await screen.findByTestId('level-celebration')).toHaveTextContent(/Enthusiast/);
  });
});

test('Item Detail shows the average rating', async () => {
  const tastings = [4, 5].map((rating) => createTasting({ id: `tasting-${rating}`, rating }));
  await openCollection({ items: [createItem()], tastings });
  await pressButton(/1964 Exclusivo/);
  expect(screen.getByText('4.5 of 5')).toBeOnTheScreen();
});

test('a rejected edit is shown with its reason and content', async () => {
  const { api } = await openItemForm();
  api.items.clear();
  await fillField('Notes', 'Box code UBM');
  await pressButton('Save');
  await advanceTime(100);
  await pressButton('Back');
  await pressButton('Review');
  expect(screen.getByTestId('rejected-edit')).toHaveTextContent(
    /deleted on another phone.*Box code UBM/,
  );
});

import { screen } from '@testing-library/react-native';

import { createItem, createTasting } from '../support/collectionFactories';
import { FakeCollectionApi } from '../support/FakeCollectionApi';
import {
  fillField,
  getRequestBodies,
  mockApi,
  pressButton,
  pressByRole,
  renderApp,
  setOnline,
} from '../support/renderApp';

async function openTastingLog(collection = { items: [createItem()], tastings: [createTasting()] }) {
  const api = new FakeCollectionApi(mockApi, collection);
  await renderApp();
  await pressByRole('tab', 'Collection');
  await pressByRole('radio', 'Tastings');
  return api;
}

async function openTasting() {
  const api = await openTastingLog();
  await pressButton(/1964 Exclusivo/);
  return api;
}

test('a new tasting has its item, date, rating and notes', async () => {
  jest.setSystemTime(new Date('2027-01-10T09:00:00Z'));
  await openTastingLog({ items: [createItem()] });
  await pressButton('Log a tasting');
  await pressButton(/^Item/);
  await pressByRole('radio', /1964 Exclusivo/);
  await pressByRole('radio', '3 of 5');
  await fillField('Notes', 'Cedar');
  await pressButton('Save');
  expect(getRequestBodies('post', '/tastings')).toMatchObject([
    { itemId: 'item-1', at: '2027-01-10', rating: 3, notes: 'Cedar', reduceQuantity: false },
  ]);
});

test('an edit sends only the changed field', async () => {
  await openTasting();
  await pressByRole('radio', '2 of 5');
  await pressButton('Save');
  expect(getRequestBodies('patch', '/tastings/tasting-1')).toEqual([{ rating: 2 }]);
});

test('an offline edit shows in the log at once', async () => {
  await openTasting();
  await setOnline(false);
  await fillField('Notes', 'Cedar');
  await pressButton('Save');
  expect(screen.getByTestId('tasting-row')).toHaveTextContent(/Cedar.*Not synced yet/);
});

test('an edit does not offer to reduce the quantity', async () => {
  await openTasting();
  expect(screen.getByText('Edit tasting')).toBeOnTheScreen();
  expect(screen.queryByText('Reduce quantity by 1')).toBeNull();
});

test('a confirmed deletion is sent', async () => {
  const api = await openTasting();
  await pressButton('Delete tasting');
  await pressButton('Delete');
  expect(api.writes).toEqual(['DELETE /tastings/tasting-1']);
});

test('a cancelled deletion sends nothing', async () => {
  const api = await openTasting();
  await pressButton('Delete tasting');
  await pressButton('Cancel');
  expect(api.writes).toEqual([]);
});

test('an offline deletion leaves the log at once', async () => {
  await openTasting();
  await setOnline(false);
  await pressButton('Delete tasting');
  await pressButton('Delete');
  expect(screen.getByText('Note what you opened and how it was.')).toBeOnTheScreen();
});

test('a tasting of a deleted item keeps its name', async () => {
  await openTastingLog({ tastings: [createTasting()] });
  expect(screen.getByTestId('tasting-row')).toHaveTextContent(/1964 Exclusivo/);
});

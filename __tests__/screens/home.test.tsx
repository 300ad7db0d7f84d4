import { screen } from '@testing-library/react-native';

import { createReminder } from '../support/careFactories';
import { createItem } from '../support/collectionFactories';
import { createCabinet, createUser } from '../support/factories';
import { FakeCollectionApi } from '../support/FakeCollectionApi';
import { mockApi, pressButton, pressByRole, renderApp, setOnline } from '../support/renderApp';

const ITEMS = [
  createItem(),
  createItem({ id: 'item-2', name: 'Siglo VI', brand: 'Cohiba', quantity: 4, unitPrice: '50.00' }),
];

async function openHome(items = ITEMS) {
  new FakeCollectionApi(mockApi, { items });
  await renderApp();
  await screen.findByTestId('estimated-value');
}

test('the totals are sums over the items', async () => {
  await openHome();
  expect(screen.getByTestId('piece-count')).toHaveTextContent('16');
  expect(screen.getByTestId('estimated-value')).toHaveTextContent('$380');
});

test('an item that was deleted offline leaves the totals', async () => {
  await openHome();
  await setOnline(false);
  await pressByRole('tab', 'Collection');
  await pressButton(/Siglo VI/);
  await pressButton('Edit item');
  await pressButton('Delete item');
  await pressButton('Delete');
  await pressByRole('tab', 'Home');
  expect(screen.getByTestId('estimated-value')).toHaveTextContent('$180');
});

test('the brand mix gives each brand its share of the pieces', async () => {
  await openHome();
  expect(screen.getByLabelText('Brand mix: Padrón 75%, Cohiba 25%')).toBeOnTheScreen();
});

test.each([
  [true, 'Online'],
  [false, 'Offline'],
])('the card of a cabinet with online %s shows %s and its climate', async (online, status) => {
  mockApi.onGet('/cabinets').reply(200, [createCabinet({ online })]);
  await openHome();
  expect(screen.getByTestId('cabinet-card')).toHaveTextContent(
    new RegExp(`Study humidor${status} · .*18\\.2°C68%`),
  );
});

test('only the next due reminder is shown', async () => {
  const dueAt = new Date(Date.now() + 9 * 86_400_000).toISOString();
  const reminders = [createReminder({ id: 'reminder-2', dueAt }), createReminder()];
  mockApi.onGet('/reminders').reply(200, reminders);
  await openHome();
  expect(screen.getByText(/^Inspect in/)).toHaveTextContent('Inspect in 3 days');
});

test('"Add items without a cabinet" opens the Item Form', async () => {
  await openHome([]);
  await pressButton('Add items without a cabinet');
  expect(screen.getByText('New item')).toBeOnTheScreen();
});

test.each([
  [0, 'Lv1 Novice'],
  [100, 'Lv2 Enthusiast'],
  [300, 'Lv3 Connoisseur'],
  [800, 'Lv4 Senior Collector'],
  [2000, 'Lv5 Cigar Master'],
])('the badge for %d points is %s', async (points, expected) => {
  mockApi.onGet('/me').reply(200, createUser({ points }));
  await openHome([]);
  expect(screen.getByTestId('level-badge')).toHaveTextContent(expected);
});

import { onlineManager } from '@tanstack/react-query';

import { createItem } from '../support/collectionFactories';
import { TestPhone } from '../support/TestPhone';

let phone;

function createQuantityEdit(quantity) {
  return { type: 'updateItem', id: 'item-1', values: { quantity } };
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await TestPhone.create({ items: [createItem({ quantity: 12 })] });
});

afterEach(() => phone.kill());

test('the last of ten edits wins after a restart', async () => {
  onlineManager.setOnline(false);
  for (let quantity = 1; quantity <= 10; quantity += 1) {
    await phone.enqueue(createQuantityEdit(quantity));
  }
  await phone.restart();
  onlineManager.setOnline(true);
  await phone.advanceTime(1000);
  expect(phone.api.items.get('item-1').quantity).toBe(10);
});

test('an edit after a restart does not overwrite a stored edit', async () => {
  onlineManager.setOnline(false);
  await phone.enqueue(createQuantityEdit(7));
  await phone.restart();
  await phone.enqueue({ type: 'updateItem', id: 'item-1', values: { name: 'Siglo VI' } });
  await phone.restart();
  expect(phone.collection.items).toMatchObject([{ quantity: 7, name: 'Siglo VI' }]);
});

test('an item that is deleted offline disappears at once', async () => {
  onlineManager.setOnline(false);
  await phone.enqueue({ type: 'deleteItem', id: 'item-1' });
  expect(phone.collection.items).toEqual([]);
});

test('a retry waits for the Retry-After period', async () => {
  phone.api.faults = [[429, { code: 'RATE_LIMITED' }, { 'retry-after': '60' }]];
  await phone.enqueue(createQuantityEdit(7));
  await phone.advanceTime(59_000);
  expect(phone.api.writes).toHaveLength(1);
  await phone.advanceTime(2000);
  expect(phone.api.writes).toHaveLength(2);
});

test('the cached collection restores after a month offline', async () => {
  onlineManager.setOnline(false);
  jest.setSystemTime(Date.now() + 31 * 86_400_000);
  await phone.restart();
  expect(phone.collection.items).toMatchObject([{ quantity: 12 }]);
});

test('a queued tasting takes no piece once another phone has taken the last', async () => {
  phone.api.items.set('item-1', createItem({ quantity: 0 }));
  await phone.refetch();
  onlineManager.setOnline(false);
  await phone.enqueue({
    type: 'createTasting',
    id: 'tasting-1',
    values: { itemId: 'item-1', at: '2026-04-17', rating: 4, notes: null, reduceQuantity: true },
  });
  expect(phone.collection).toMatchObject({ items: [{ quantity: 0 }], tastings: [{ rating: 4 }] });
});

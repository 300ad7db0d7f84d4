import { onlineManager } from '@tanstack/react-query';

import { createItem, createTasting } from '../support/collectionFactories';
import { TestPhone } from '../support/TestPhone';
import storageFormat1 from './storageFormat1.json';

function createItems(count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    createItem({ id: `item-${index}`, ...overrides }),
  );
}

let phone;

beforeEach(() => jest.useFakeTimers());
afterEach(() => phone.kill());

test('10,000 items and 20,000 tastings restore within the limits of Android', async () => {
  const items = createItems(10_000, { notes: 'Cedar, cocoa and pepper. '.repeat(20) });
  const tastings = Array.from({ length: 20_000 }, (_, index) =>
    createTasting({ id: `t-${index}` }),
  );
  phone = await TestPhone.create({ items, tastings });
  await phone.restart();
  expect(phone.collection).toEqual({ items, tastings });
});

test('items with the longest possible notes restore', async () => {
  const items = createItems(200, { notes: '\u0001'.repeat(5000) });
  phone = await TestPhone.create({ items });
  await phone.restart();
  expect(phone.collection.items).toEqual(items);
});

test('an edit rewrites a small part of a large cache', async () => {
  phone = await TestPhone.create({ items: createItems(5000) });
  await phone.restart();
  const fullByteCount = phone.storage.writtenByteCount;
  await phone.enqueue({ type: 'updateItem', id: 'item-2500', values: { quantity: 1 } });
  await phone.advanceTime(100);
  expect(phone.storage.writtenByteCount - fullByteCount).toBeLessThan(fullByteCount / 10);
});

test('replaced chunks are deleted', async () => {
  phone = await TestPhone.create({ items: createItems(120) });
  const keyCount = phone.storage.values.size;
  await phone.enqueue({ type: 'deleteItem', id: 'item-0' });
  await phone.advanceTime(100);
  expect(phone.storage.values.size).toBe(keyCount);
});

test('a failed refetch leaves the cache on disk', async () => {
  phone = await TestPhone.create({ items: createItems(3) });
  phone.api.handleRequest = async () => [503];
  await phone.refetch();
  await phone.advanceTime(5000);
  await phone.restart();
  expect(phone.collection.items).toHaveLength(3);
});

test('an unreadable queue fails the start and stays on disk', async () => {
  // The persister logs the failed read of the cache.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  phone = await TestPhone.create({ items: createItems(1) });
  onlineManager.setOnline(false);
  await phone.enqueue({ type: 'deleteItem', id: 'item-0' });
  phone.storage.error = new Error('database is locked');
  await expect(phone.restart()).rejects.toThrow('locked');
  phone.storage.error = null;
  await phone.start();
  expect(phone.queuedEdits).toHaveLength(1);
});

test('the cache and queue of storage format 1 restore', async () => {
  phone = await TestPhone.create();
  phone.kill();
  onlineManager.setOnline(false);
  phone.storage.values = new Map(
    Object.entries(storageFormat1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await phone.start();
  expect(phone.collection.items).toMatchObject([{ name: 'Siglo VI', quantity: 7 }]);
});

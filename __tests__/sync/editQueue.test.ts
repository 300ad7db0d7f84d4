import { onlineManager } from '@tanstack/react-query';

import { createItem, createItemValues } from '../support/collectionFactories';
import { TestPhone, waitForPromise } from '../support/TestPhone';

const DAY_MS = 24 * 60 * 60 * 1000;
const setQuantity = (quantity) => ({ type: 'updateItem', id: 'item-1', values: { quantity } });
const createSecondItem = { type: 'createItem', id: 'item-2', values: createItemValues() };
const logTasting = {
  type: 'createTasting',
  id: 'tasting-1',
  values: { itemId: 'item-1', at: '2026-04-17', rating: 4, notes: null, reduceQuantity: true },
};

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await TestPhone.create({ items: [createItem({ quantity: 12 })] });
});

afterEach(() => phone.kill());

async function restoreConnection() {
  onlineManager.setOnline(true);
  await phone.advanceTime(1000);
}

describe('an offline edit', () => {
  beforeEach(async () => {
    onlineManager.setOnline(false);
    await phone.enqueue(setQuantity(7));
  });

  test('shows at once, without a request', () => {
    expect(phone.collection.items[0].quantity).toBe(7);
    expect(phone.api.writes).toEqual([]);
  });

  test('survives a kill as soon as it is enqueued', async () => {
    await phone.restart();
    expect(phone.collection.items[0].quantity).toBe(7);
  });

  test('is sent after a month offline', async () => {
    jest.setSystemTime(Date.now() + 31 * DAY_MS);
    await phone.restart();
    await restoreConnection();
    expect(phone.api.items.get('item-1').quantity).toBe(7);
  });

  test('is not sent in the session of another user', async () => {
    await phone.restart('user-2');
    await restoreConnection();
    expect(phone.api.writes).toEqual([]);
  });

  test('is deleted with the rest of the local data', async () => {
    await waitForPromise(phone.session.deleteLocalData());
    expect(phone.storage.values.size).toBe(0);
  });
});

test('edits are replayed one at a time, in order', async () => {
  phone.api.writeDelayMs = 100;
  await phone.enqueue(createSecondItem, setQuantity(3), { type: 'deleteItem', id: 'item-2' });
  await phone.advanceTime(50);
  expect(phone.api.writes).toEqual(['POST /items']);
  await phone.advanceTime(1000);
  expect(phone.api.writes).toEqual(['POST /items', 'PATCH /items/item-1', 'DELETE /items/item-2']);
});

test('an edit survives a kill while its request is in flight', async () => {
  phone.api.writeDelayMs = 100;
  phone.api.faults = ['lostRequest'];
  await phone.enqueue(setQuantity(7));
  await phone.restart();
  await phone.advanceTime(1000);
  expect(phone.api.items.get('item-1').quantity).toBe(7);
});

test('an accepted edit is in the cache on disk when it leaves the queue', async () => {
  await phone.enqueue(setQuantity(7));
  while (phone.queuedEdits.length > 0) await phone.advanceTime(1);
  await phone.restart();
  expect(phone.collection.items[0].quantity).toBe(7);
});

test('a refetch does not hide a queued edit', async () => {
  phone.api.faults = [[503]];
  await phone.enqueue(setQuantity(7));
  await phone.refetch();
  expect(phone.collection.items[0].quantity).toBe(7);
});

test('a refetch that started before an edit does not undo it', async () => {
  phone.api.readDelayMs = 500;
  await phone.refetch();
  await phone.enqueue(setQuantity(7));
  await phone.advanceTime(510);
  expect(phone.collection.items[0].quantity).toBe(7);
});

test('a tasting whose response was lost takes one piece, before and after its replay', async () => {
  phone.api.faults = ['lostResponse'];
  await phone.enqueue(logTasting);
  await phone.refetch();
  const expected = { items: [{ quantity: 11 }], tastings: [{ id: 'tasting-1' }] };
  expect(phone.collection).toMatchObject(expected);
  await phone.advanceTime(2000);
  expect(phone.queuedEdits).toEqual([]);
  expect(phone.collection).toMatchObject(expected);
});

test.each([['lostRequest'], [[429]], [[500]], [[503]]])(
  'the fault %j is retried with backoff',
  async (fault) => {
    phone.api.faults = [fault, fault];
    await phone.enqueue(setQuantity(7));
    await phone.advanceTime(2900);
    expect(phone.api.writes).toHaveLength(2);
    await phone.advanceTime(200);
    expect(phone.api.items.get('item-1').quantity).toBe(7);
  },
);

test('a 401 keeps the edit for the next session of the same user', async () => {
  phone.api.faults = [[401, { code: 'UNAUTHORIZED' }]];
  await phone.enqueue(setQuantity(7));
  await phone.advanceTime(100);
  await phone.restart();
  await phone.advanceTime(100);
  expect(phone.api.items.get('item-1').quantity).toBe(7);
});

test('a closed session sends no retry', async () => {
  phone.api.faults = [[503]];
  await phone.enqueue(setQuantity(7), setQuantity(8));
  phone.session.close();
  await phone.advanceTime(60_000);
  expect(phone.api.writes).toHaveLength(1);
});

test('an edit that cannot be stored is not queued', async () => {
  phone.storage.error = new Error('database or disk is full');
  await expect(phone.enqueue(setQuantity(7))).rejects.toThrow('full');
  expect(phone.queuedEdits).toEqual([]);
});

test('a delete on another phone beats a later edit', async () => {
  phone.api.items.delete('item-1');
  await phone.enqueue(setQuantity(7));
  await phone.refetch();
  await phone.advanceTime(100);
  expect(phone.collection.items).toEqual([]);
  expect(phone.queuedEdits).toMatchObject([{ rejection: { code: 'NOT_FOUND' } }]);
});

describe('a rejected edit', () => {
  beforeEach(async () => {
    phone.api.faults = [[409, { code: 'ITEM_LIMIT_REACHED' }]];
    await phone.enqueue(createSecondItem, setQuantity(7));
    await phone.advanceTime(100);
  });

  test('does not block the next edit', () => {
    expect(phone.api.items.get('item-1').quantity).toBe(7);
  });

  test('keeps its content and reason across a restart', async () => {
    await phone.restart();
    expect(phone.queuedEdits).toMatchObject([
      { edit: createSecondItem, rejection: { code: 'ITEM_LIMIT_REACHED' } },
    ]);
  });

  test('can be retried', async () => {
    await waitForPromise(phone.session.queue.retryEdit(phone.queuedEdits[0]));
    await phone.advanceTime(100);
    expect(phone.api.items.has('item-2')).toBe(true);
    expect(phone.queuedEdits).toEqual([]);
  });

  test('can be discarded', async () => {
    await waitForPromise(phone.session.queue.discardEdit(phone.queuedEdits[0]));
    await phone.restart();
    expect(phone.queuedEdits).toEqual([]);
  });
});

describe('a photo', () => {
  const setPhoto = (id) => ({ type: 'setItemPhoto', id, photoName: 'stored.jpg' });

  test('is uploaded only after its item is created', async () => {
    phone.api.faults = [[503]];
    await phone.enqueue(createSecondItem, setPhoto('item-2'));
    await phone.advanceTime(2000);
    expect(phone.api.writes).toEqual(['POST /items', 'POST /items', 'POST /media']);
  });

  test('that fails to upload delays no other edit', async () => {
    phone.api.faults = ['lostRequest'];
    await phone.enqueue(setPhoto('item-1'));
    await phone.enqueue(setQuantity(7));
    await phone.advanceTime(100);
    expect(phone.queuedEdits).toMatchObject([{ edit: setPhoto('item-1') }]);
  });

  test('taken offline is uploaded after a restart, then deleted from the phone', async () => {
    onlineManager.setOnline(false);
    await phone.enqueue(setPhoto('item-1'));
    await phone.restart();
    await restoreConnection();
    expect(phone.collection.items[0].photoUrl).toBe('/media/photo-1');
    expect(phone.photos.deletePhoto).toHaveBeenCalledWith('stored.jpg');
  });

  test('of a deleted item is dropped', async () => {
    phone.api.items.delete('item-1');
    await phone.enqueue(setPhoto('item-1'));
    await phone.advanceTime(100);
    expect(phone.queuedEdits).toEqual([]);
  });
});

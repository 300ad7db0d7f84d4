import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { createItemValues } from '../support/collectionFactories';
import { TestPhone } from '../support/TestPhone';

const editSteps = ['create', 'update', 'rename', 'delete', 'taste'];
const faultSteps = ['disconnect', 'connect', 'lostRequest', 'lostResponse', 'restart', 'refetch'];
const stepArbitrary = fc.record({
  type: fc.constantFrom(...editSteps, ...faultSteps),
  number: fc.nat(20),
  delayMs: fc.oneof(fc.nat(12), fc.nat(3000)),
});

/** Applies the step to `expectedItems`, and returns the edit that the app would enqueue. */
function applyEditStep({ type, number }, stepIndex, expectedItems) {
  if (type === 'create' || expectedItems.size === 0) {
    const values = createItemValues({ quantity: number });
    expectedItems.set(`item-${stepIndex}`, { ...values });
    return { type: 'createItem', id: `item-${stepIndex}`, values };
  }
  const [id, item] = [...expectedItems][number % expectedItems.size];
  if (type === 'delete') {
    expectedItems.delete(id);
    return { type: 'deleteItem', id };
  }
  if (type === 'taste') {
    item.quantity = Math.max(0, item.quantity - 1);
    const values = { itemId: id, at: '2026-04-17', rating: 3, notes: null, reduceQuantity: true };
    return { type: 'createTasting', id: `tasting-${stepIndex}`, values };
  }
  const values = type === 'rename' ? { name: `Name ${stepIndex}` } : { quantity: number };
  Object.assign(item, values);
  return { type: 'updateItem', id, values };
}

async function applyFaultStep({ type }, phone) {
  if (type === 'restart') await phone.restart();
  else if (type === 'refetch') await phone.refetch();
  else if (type === 'connect' || type === 'disconnect') onlineManager.setOnline(type === 'connect');
  else phone.api.faults.push(type);
}

function summarizeItems(entries) {
  return Object.fromEntries(
    [...entries].map(([id, { name, quantity }]) => [id, { name, quantity }]),
  );
}

test('random edits and faults give the same items as applying the edits in order', async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
    async (steps) => {
      const phone = await TestPhone.create();
      Object.assign(phone.api, { readDelayMs: 7, writeDelayMs: 5 });
      const expectedItems = new Map();
      const getVisibleItems = () =>
        summarizeItems(phone.collection.items.map((item) => [item.id, item]));

      try {
        for (const [stepIndex, step] of steps.entries()) {
          if (faultSteps.includes(step.type)) await applyFaultStep(step, phone);
          else await phone.enqueue(applyEditStep(step, stepIndex, expectedItems));
          await phone.advanceTime(step.delayMs);
          expect(getVisibleItems()).toEqual(summarizeItems(expectedItems));
        }
        onlineManager.setOnline(true);
        await phone.advanceTime(30 * 60_000);

        expect(phone.queuedEdits).toEqual([]);
        expect(summarizeItems(phone.api.items)).toEqual(summarizeItems(expectedItems));
        expect(getVisibleItems()).toEqual(summarizeItems(expectedItems));
      } finally {
        phone.kill();
      }
    },
  );
  await fc.assert(property, { seed: 20270110, numRuns: 100 });
}, 180_000);

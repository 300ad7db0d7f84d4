import openApi from '../../server/openapi.json';
import {
  convertItemToFormInput,
  itemFormSchema,
  MAX_QUANTITY,
  MAX_UNIT_PRICE,
  priceFieldsSchema,
} from '../../src/items/itemSchema';
import { MAX_RATING, MIN_RATING } from '../../src/tastings/tastingSchema';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../src/utils/textSchemas';
import { createItem } from '../support/collectionFactories';

function parsePrice(overrides) {
  return priceFieldsSchema.safeParse({
    quantity: '1',
    unitPrice: '1',
    currency: 'USD',
    ...overrides,
  });
}

test.each([
  [{ quantity: '0' }, { quantity: 0 }],
  [{ quantity: '9,999' }, { quantity: 9999 }],
  [{ unitPrice: '0' }, { unitPrice: '0.00' }],
  [{ unitPrice: '1000000' }, { unitPrice: '1000000.00' }],
  [{ unitPrice: '5,99' }, { unitPrice: '5.99' }],
  [{ unitPrice: '1.005', currency: 'KWD' }, { unitPrice: '1.005' }],
])('%j is accepted', (input, expected) => {
  expect(parsePrice(input).data).toMatchObject(expected);
});

test.each([
  [{ quantity: '10000' }, 'Enter a value from 0 to 9,999.'],
  [{ quantity: '-1' }, 'Enter a value from 0 to 9,999.'],
  [{ quantity: '1.5' }, 'Enter a whole number.'],
  [{ unitPrice: '1000000.01' }, 'Enter a value from 0 to 1,000,000.'],
  [{ unitPrice: '' }, 'Enter a number.'],
  [{ unitPrice: 'twelve' }, 'Enter a number.'],
  [{ unitPrice: '1.005' }, 'USD prices have at most 2 decimals.'],
  [{ unitPrice: '1.5', currency: 'JPY' }, 'JPY prices have no decimals.'],
])('%j is refused', (input, message) => {
  expect(parsePrice(input).error.issues).toMatchObject([{ message }]);
});

test.each([
  ['2026-04-18', true],
  ['2026-04-19', false],
])('at 00:30 on 18 April in Berlin, the validity of %s is %s', (storedAt, isValid) => {
  jest.useFakeTimers({ now: new Date('2026-04-17T22:30:00Z') });
  const input = convertItemToFormInput(createItem({ storedAt }));
  expect(itemFormSchema.safeParse(input).success).toBe(isValid);
});

test('the limits equal those of the API', () => {
  const { ItemCreate, TastingCreate } = openApi.components.schemas;
  expect(ItemCreate.properties).toMatchObject({
    name: { maxLength: MAX_NAME_LENGTH },
    brand: { maxLength: MAX_NAME_LENGTH },
    quantity: { minimum: 0, maximum: MAX_QUANTITY },
    unitPrice: { 'x-maximum': MAX_UNIT_PRICE },
    notes: { anyOf: [{ maxLength: MAX_NOTES_LENGTH }, { type: 'null' }] },
  });
  expect(TastingCreate.properties.rating).toMatchObject({
    minimum: MIN_RATING,
    maximum: MAX_RATING,
  });
});

import { calculateBrandMix, suggestBrands } from '../../src/items/brands';
import { filterItems, searchItems, sortItems } from '../../src/items/itemSelection';
import { calculateTotals, calculateTotalValue } from '../../src/items/itemTotals';
import { calculateStorageDuration } from '../../src/items/storageDuration';
import { createItem } from '../support/collectionFactories';

const getNames = (items) => items.map(({ name }) => name);

describe('totals', () => {
  test.each([
    [12, '15.00', '180'],
    [3, '0.10', '0.3'],
    [9999, '1000000.00', '9999000000'],
  ])('%d × %s is exactly %s', (quantity, unitPrice, expected) => {
    expect(calculateTotalValue(createItem({ quantity, unitPrice })).amount.toFixed()).toBe(
      expected,
    );
  });

  test('each currency is summed on its own', () => {
    const items = ['USD', 'EUR', 'USD'].map((currency) => createItem({ currency }));
    const { subtotals } = calculateTotals(items);
    expect(subtotals.map(({ amount, currency }) => `${amount} ${currency}`)).toEqual([
      '360 USD',
      '180 EUR',
    ]);
  });

  test('the piece count is the sum of the quantities', () => {
    const items = [12, 4].map((quantity) => createItem({ quantity }));
    expect(calculateTotals(items).pieceCount).toBe(16);
  });

  test('a finished item counts for nothing', () => {
    expect(calculateTotals([createItem({ quantity: 0 })])).toEqual({
      pieceCount: 0,
      subtotals: [],
    });
  });
});

describe('brands', () => {
  test('spellings that differ in case or spaces are one brand', () => {
    const items = ['Cohiba', 'cohiba '].map((brand) => createItem({ brand, quantity: 2 }));
    expect(calculateBrandMix(items)).toEqual([{ name: 'Cohiba', pieceCount: 4 }]);
  });

  test('the mix is the top 5 by pieces, then Other', () => {
    const items = [...'ABCDEFG'].map((brand, index) => createItem({ brand, quantity: index + 1 }));
    const shares = calculateBrandMix(items);
    expect(getNames(shares)).toEqual(['G', 'F', 'E', 'D', 'C', null]);
    expect(shares.at(-1).pieceCount).toBe(3);
  });

  test('items without a brand are Other', () => {
    expect(calculateBrandMix([createItem({ brand: '' })])).toEqual([
      { name: null, pieceCount: 12 },
    ]);
  });

  test('suggestions contain the typed text', () => {
    const items = ['Padrón', 'Cohiba'].map((brand) => createItem({ brand }));
    expect(suggestBrands(items, 'dron')).toEqual(['Padrón']);
  });
});

describe('selection', () => {
  const items = [
    createItem({
      name: 'Siglo VI',
      brand: 'Cohiba',
      cabinetId: 'cabinet-1',
      storedAt: '2026-02-02',
      quantity: 25,
      unitPrice: '9.00',
    }),
    createItem({
      name: 'Échezeaux',
      brand: 'Dujac',
      notes: 'Birthday gift',
      storedAt: '2024-05-01',
      quantity: 2,
      unitPrice: '100.00',
      currency: 'EUR',
    }),
    createItem({ name: 'Monte No. 2', brand: 'Montecristo', storedAt: '2025-01-01', quantity: 0 }),
  ];
  const settings = { currency: 'USD', displayCurrency: null, exchangeRates: [] };

  test.each(['ECHEZ', 'birthday', 'dujac éche'])('the search "%s" finds one item', (searchText) => {
    expect(getNames(searchItems(items, searchText))).toEqual(['Échezeaux']);
  });

  test.each([
    [{ isFinished: false }, ['Siglo VI', 'Échezeaux']],
    [{ isFinished: true }, ['Monte No. 2']],
    [{ isFinished: false, cabinetId: 'cabinet-1' }, ['Siglo VI']],
    [{ isFinished: false, cabinetId: null }, ['Échezeaux']],
  ])('the filter %j selects %j', (filter, expected) => {
    expect(getNames(filterItems(items, filter))).toEqual(expected);
  });

  test.each([
    ['name', ['a', 'É', 'f']],
    ['brand', ['a', 'f', 'É']],
    ['newest', ['É', 'a', 'f']],
    ['oldest', ['f', 'a', 'É']],
    ['quantity', ['É', 'f', 'a']],
    ['value', ['f', 'É', 'a']],
  ])('the order %s gives %j', (sortOrder, expected) => {
    // Each sort order gives a different permutation of these.
    const unsortedItems = [
      { name: 'f', brand: 'Dujac', storedAt: '2024-01-01', quantity: 2, unitPrice: '100.00' },
      { name: 'É', brand: 'Padrón', storedAt: '2026-01-01', quantity: 3, unitPrice: '30.00' },
      { name: 'a', brand: 'Cohiba', storedAt: '2025-01-01', quantity: 1, unitPrice: '50.00' },
    ].map((fields) => createItem(fields));
    expect(getNames(sortItems(unsortedItems, sortOrder, settings))).toEqual(expected);
  });

  test('values without a rate are grouped by currency, the default currency first', () => {
    const sortedItems = sortItems(items, 'value', settings);
    expect(getNames(sortedItems)).toEqual(['Siglo VI', 'Monte No. 2', 'Échezeaux']);
  });

  test('values are compared in the display currency', () => {
    const exchangeRates = [
      { fromCurrency: 'EUR', toCurrency: 'USD', rate: '1.2', date: '2026-04-17' },
    ];
    const sortedItems = sortItems(items, 'value', {
      ...settings,
      displayCurrency: 'USD',
      exchangeRates,
    });
    expect(sortedItems[0].name).toBe('Échezeaux');
  });
});

test.each([
  ['2026-03-01', { unit: 'days', count: 47 }],
  ['2025-03-01', { unit: 'months', count: 13 }],
  ['2021-04-18', { unit: 'years', count: 4 }],
])('from %s to 2026-04-17 is %j', (storedAt, expected) => {
  expect(calculateStorageDuration(storedAt, '2026-04-17')).toEqual(expected);
});

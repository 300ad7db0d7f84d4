import Big from 'big.js';

import { findExchangeRate, type CurrencySettings } from '../money/money';
import type { CollectionItem } from '../sync/collection';
import { memoizeByReference } from '../utils/objects';
import { compareText, createTextMatcher, normalizeText } from '../utils/text';
import { getBrandKey } from './brands';
import { calculateScaledTotal } from './itemTotals';

export const ITEM_SORT_ORDERS = ['newest', 'oldest', 'name', 'brand', 'value', 'quantity'] as const;
export type ItemSortOrder = (typeof ITEM_SORT_ORDERS)[number];

export interface ItemFilter {
  /** Null selects items without a cabinet, and undefined selects all. */
  cabinetId?: string | null;
  isFinished: boolean;
}

const getNameKey = memoizeByReference((item: CollectionItem) => normalizeText(item.name));
const getSearchKey = memoizeByReference(
  (item: CollectionItem) =>
    `${getNameKey(item)} ${getBrandKey(item)} ${item.notes ? normalizeText(item.notes) : ''}`,
);

export function filterItems(items: CollectionItem[], filter: ItemFilter): CollectionItem[] {
  const { cabinetId, isFinished } = filter;
  return items.filter(
    (item) =>
      (item.quantity === 0) === isFinished &&
      (cabinetId === undefined || item.cabinetId === cabinetId),
  );
}

export function searchItems(items: CollectionItem[], searchText: string): CollectionItem[] {
  if (searchText.trim() === '') return items;
  const matchesSearch = createTextMatcher(searchText);
  return items.filter((item) => matchesSearch(getSearchKey(item)));
}

type Comparator = (first: CollectionItem, second: CollectionItem) => number;

const compareByDate: Comparator = (first, second) =>
  compareText(first.storedAt, second.storedAt) || compareText(first.createdAt, second.createdAt);
const compareByName: Comparator = (first, second) =>
  compareText(getNameKey(first), getNameKey(second));

const RATE_SCALE = 1e12;

/** Amounts are comparable only within a currency, so currencies without a rate form groups. */
function sortByValue(items: CollectionItem[], settings: CurrencySettings): CollectionItem[] {
  const primaryCurrency = settings.displayCurrency ?? settings.currency;
  const conversions = new Map(
    [...new Set(items.map(({ currency }) => currency))].map((currency) => {
      const rate = findExchangeRate(currency, settings)?.rate;
      const group = rate || currency === primaryCurrency ? '' : currency;
      return [
        currency,
        {
          group,
          factor: BigInt(
            Big(rate ?? 1)
              .times(RATE_SCALE)
              .toFixed(0),
          ),
        },
      ];
    }),
  );
  return items
    .map((item) => {
      const { group = '', factor = 1n } = conversions.get(item.currency) ?? {};
      return { item, group, value: calculateScaledTotal(item) * factor };
    })
    .sort(
      (first, second) =>
        compareText(first.group, second.group) || Number(second.value - first.value),
    )
    .map(({ item }) => item);
}

export function sortItems(
  items: CollectionItem[],
  sortOrder: ItemSortOrder,
  settings: CurrencySettings,
): CollectionItem[] {
  if (sortOrder === 'value') return sortByValue(items, settings);
  const comparators: Record<typeof sortOrder, Comparator> = {
    newest: (first, second) => compareByDate(second, first),
    oldest: compareByDate,
    name: compareByName,
    brand: (first, second) =>
      compareText(getBrandKey(first), getBrandKey(second)) || compareByName(first, second),
    quantity: (first, second) => second.quantity - first.quantity,
  };
  return [...items].sort(comparators[sortOrder]);
}

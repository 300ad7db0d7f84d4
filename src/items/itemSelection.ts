import { convertSubtotals, type CurrencySettings, type Money } from '../money/money';
import type { CollectionItem } from '../sync/collection';
import { memoizeByReference } from '../utils/objects';
import { compareText, createTextMatcher, normalizeText } from '../utils/text';
import { getBrandKey } from './brands';
import { calculateTotalValue } from './itemTotals';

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

/** Amounts are comparable only within a currency, so currencies without a rate form groups. */
function createValueComparator(settings: CurrencySettings): Comparator {
  const primaryCurrency = settings.displayCurrency ?? settings.currency;
  const getValue = memoizeByReference((item: CollectionItem): Money => {
    const value = calculateTotalValue(item);
    if (!settings.displayCurrency || value.currency === primaryCurrency) return value;
    return convertSubtotals([value], settings).amounts[0] ?? value;
  });
  return (firstItem, secondItem) => {
    const first = getValue(firstItem);
    const second = getValue(secondItem);
    if (first.currency === second.currency) return second.amount.cmp(first.amount);
    if (first.currency === primaryCurrency) return -1;
    return second.currency === primaryCurrency ? 1 : compareText(first.currency, second.currency);
  };
}

export function sortItems(
  items: CollectionItem[],
  sortOrder: ItemSortOrder,
  settings: CurrencySettings,
): CollectionItem[] {
  const comparators: Record<ItemSortOrder, Comparator> = {
    newest: (first, second) => compareByDate(second, first),
    oldest: compareByDate,
    name: compareByName,
    brand: (first, second) =>
      compareText(getBrandKey(first), getBrandKey(second)) || compareByName(first, second),
    value: createValueComparator(settings),
    quantity: (first, second) => second.quantity - first.quantity,
  };
  return [...items].sort(comparators[sortOrder]);
}

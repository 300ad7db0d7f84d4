import Big from 'big.js';

import { sumByCurrency, type Money } from '../money/money';
import type { CollectionItem } from '../sync/collection';
import { memoizeByReference } from '../utils/objects';

type PricedItem = Pick<CollectionItem, 'quantity' | 'unitPrice' | 'currency'>;

export const calculateTotalValue = memoizeByReference(
  ({ quantity, unitPrice, currency }: PricedItem): Money => ({
    amount: Big(unitPrice).times(quantity),
    currency,
  }),
);

export interface ItemTotals {
  pieceCount: number;
  subtotals: Money[];
}

export function calculateTotals(items: PricedItem[]): ItemTotals {
  const stockedItems = items.filter((item) => item.quantity > 0);
  return {
    pieceCount: stockedItems.reduce((sum, item) => sum + item.quantity, 0),
    subtotals: sumByCurrency(stockedItems.map(calculateTotalValue)),
  };
}

import Big from 'big.js';

import type { Money } from '../money/money';
import type { CollectionItem } from '../sync/collection';
import { memoizeByReference } from '../utils/objects';

type PricedItem = Pick<CollectionItem, 'quantity' | 'unitPrice' | 'currency'>;

/** No ISO 4217 currency has more fraction digits. */
const SCALE_DIGITS = 4;

/** Returns the total in units of 10^-4. Integers are as exact as `Big`, and far faster to sum. */
export const calculateScaledTotal = memoizeByReference(
  ({ quantity, unitPrice }: PricedItem): bigint => {
    const [integerPart, fractionPart = ''] = unitPrice.split('.');
    return BigInt(`${integerPart}${fractionPart.padEnd(SCALE_DIGITS, '0')}`) * BigInt(quantity);
  },
);

function convertToMoney(scaledAmount: bigint, currency: string): Money {
  return { amount: Big(`${scaledAmount}e-${SCALE_DIGITS}`), currency };
}

export function calculateTotalValue(item: PricedItem): Money {
  return convertToMoney(calculateScaledTotal(item), item.currency);
}

export interface ItemTotals {
  pieceCount: number;
  subtotals: Money[];
}

export const calculateTotals = memoizeByReference((items: PricedItem[]): ItemTotals => {
  const scaledSubtotals = new Map<string, bigint>();
  let pieceCount = 0;
  for (const item of items) {
    if (item.quantity === 0) continue;
    pieceCount += item.quantity;
    const subtotal = scaledSubtotals.get(item.currency) ?? 0n;
    scaledSubtotals.set(item.currency, subtotal + calculateScaledTotal(item));
  }
  const subtotals = [...scaledSubtotals].map(([currency, amount]) =>
    convertToMoney(amount, currency),
  );
  return { pieceCount, subtotals };
});

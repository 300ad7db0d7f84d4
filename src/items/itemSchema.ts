import Big from 'big.js';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { Cabinet } from '../api/schema';
import { CATEGORIES } from '../cabinets/categories';
import { getFormatters } from '../hooks/useFormatters';
import { i18n } from '../i18n';
import { formatDecimalInput, parseDecimal } from '../i18n/parseDecimal';
import { getCurrencyDigits } from '../money/money';
import type { CollectionItem } from '../sync/collection';
import { getToday } from '../utils/dates';
import { createTextSchema, MAX_NAME_LENGTH, nameSchema, notesSchema } from '../utils/textSchemas';

export const MAX_QUANTITY = 9999;
export const MAX_UNIT_PRICE = 1_000_000;

/** Parses typed text to an exact number from 0 to `maximum`. */
function createAmountSchema(maximum: number): z.ZodType<Big, string> {
  return z.string().transform((text, context) => {
    const formatters = getFormatters();
    const decimal = parseDecimal(text, formatters);
    if (decimal !== null && Big(decimal).gte(0) && Big(decimal).lte(maximum)) return Big(decimal);
    context.addIssue(
      decimal === null
        ? i18n.t('errors:notANumber')
        : i18n.t('errors:outOfRange', { min: 0, max: formatters.formatNumber(maximum) }),
    );
    return z.NEVER;
  });
}

function hasAtMostDigits(amount: Big, fractionDigits: number): boolean {
  return amount.round(fractionDigits).eq(amount);
}

/** The fields that the total value depends on. */
export const priceFieldsSchema = z
  .object({
    quantity: createAmountSchema(MAX_QUANTITY)
      .refine((quantity) => hasAtMostDigits(quantity, 0), {
        error: () => i18n.t('items:errors.quantityNotWhole'),
      })
      .transform((quantity) => quantity.toNumber()),
    unitPrice: createAmountSchema(MAX_UNIT_PRICE),
    currency: z.string(),
  })
  .transform(({ quantity, unitPrice, currency }, context) => {
    const count = getCurrencyDigits(currency);
    if (!hasAtMostDigits(unitPrice, count)) {
      const message =
        count === 0
          ? i18n.t('items:errors.priceNotWhole', { currency })
          : i18n.t('items:errors.priceDigits', { currency, digitCount: count });
      context.addIssue({ code: 'custom', path: ['unitPrice'], message });
    }
    return { quantity, unitPrice: unitPrice.toFixed(count), currency };
  });

export const itemFormSchema = z.object({
  name: nameSchema,
  brand: createTextSchema(MAX_NAME_LENGTH),
  category: z.enum(CATEGORIES),
  price: priceFieldsSchema,
  storedAt: z.iso.date().refine((date) => date <= getToday(), {
    error: () => i18n.t('items:errors.futureDate'),
  }),
  cabinetId: z.string().nullable(),
  notes: notesSchema,
  /** Undefined keeps the current photo, null removes it, and a URI replaces it. */
  photoUri: z.string().nullish(),
});

export type ItemFormInput = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;

export type ItemFormControl = Control<ItemFormInput, unknown, ItemFormOutput>;

/** A new item takes the category of its cabinet, or else that of the last item added. */
export function createEmptyFormInput(
  currency: string,
  cabinet: Cabinet | undefined,
  lastItem: CollectionItem | undefined,
): ItemFormInput {
  return {
    name: '',
    brand: '',
    category: cabinet?.category ?? lastItem?.category ?? 'cigar',
    price: { quantity: '1', unitPrice: '', currency },
    storedAt: getToday(),
    cabinetId: cabinet?.id ?? null,
    notes: '',
    photoUri: undefined,
  };
}

export function convertItemToFormInput(item: CollectionItem): ItemFormInput {
  return {
    name: item.name,
    brand: item.brand,
    category: item.category,
    price: {
      quantity: String(item.quantity),
      unitPrice: formatDecimalInput(item.unitPrice, getFormatters()),
      currency: item.currency,
    },
    storedAt: item.storedAt,
    cabinetId: item.cabinetId,
    notes: item.notes ?? '',
    photoUri: undefined,
  };
}

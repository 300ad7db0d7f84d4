import type { CollectionItem } from '../sync/collection';
import { memoizeByReference } from '../utils/objects';
import { normalizeText } from '../utils/text';

const TOP_BRAND_COUNT = 5;
const MAX_SUGGESTION_COUNT = 6;

type BrandedItem = Pick<CollectionItem, 'brand' | 'quantity'>;

interface Brand {
  key: string;
  /** The spelling of the brand's first item. */
  name: string;
  pieceCount: number;
}

const brandKeys = new Map<string, string>();

/** Cached by spelling, since thousands of items share a few brands. */
export function getBrandKey({ brand }: BrandedItem): string {
  const key = brandKeys.get(brand) ?? normalizeText(brand);
  brandKeys.set(brand, key);
  return key;
}

/** Returns the named brands, the one with the most pieces first. */
const listBrands = memoizeByReference((items: BrandedItem[]): Brand[] => {
  const brandsByKey = new Map<string, Brand>();
  for (const item of items) {
    const key = getBrandKey(item);
    const brand = brandsByKey.get(key) ?? { key, name: item.brand.trim(), pieceCount: 0 };
    brand.pieceCount += item.quantity;
    brandsByKey.set(key, brand);
  }
  brandsByKey.delete('');
  return [...brandsByKey.values()].sort((first, second) => second.pieceCount - first.pieceCount);
});

export interface BrandShare {
  /** Null for "Other": the remaining brands, and items without a brand. */
  name: string | null;
  pieceCount: number;
}

export function calculateBrandMix(items: BrandedItem[]): BrandShare[] {
  const topBrands = listBrands(items)
    .slice(0, TOP_BRAND_COUNT)
    .map(({ name, pieceCount }) => ({ name, pieceCount }));
  const otherPieceCount =
    items.reduce((sum, item) => sum + item.quantity, 0) -
    topBrands.reduce((sum, brand) => sum + brand.pieceCount, 0);
  return [...topBrands, { name: null, pieceCount: otherPieceCount }].filter(
    (share) => share.pieceCount > 0,
  );
}

/** Returns the collection's brands that contain `typedText`, except one that is already typed. */
export function suggestBrands(items: BrandedItem[], typedText: string): string[] {
  const typedKey = normalizeText(typedText);
  return listBrands(items)
    .filter(({ key, name }) => key.includes(typedKey) && name !== typedText.trim())
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name }) => name);
}

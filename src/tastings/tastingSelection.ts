import type { CollectionTasting } from '../sync/collection';
import { memoizeByReference } from '../utils/objects';
import { compareText, createTextMatcher, normalizeText } from '../utils/text';

const getSearchKey = memoizeByReference(({ itemName, itemBrand, notes }: CollectionTasting) =>
  normalizeText(`${itemName} ${itemBrand} ${notes ?? ''}`),
);

export function sortTastingsNewestFirst(tastings: CollectionTasting[]): CollectionTasting[] {
  return [...tastings].sort(
    (first, second) =>
      compareText(second.at, first.at) || compareText(second.createdAt, first.createdAt),
  );
}

export function searchTastings(
  tastings: CollectionTasting[],
  searchText: string,
): CollectionTasting[] {
  if (searchText.trim() === '') return tastings;
  const matchesSearch = createTextMatcher(searchText);
  return tastings.filter((tasting) => matchesSearch(getSearchKey(tasting)));
}

export function calculateAverageRating(tastings: CollectionTasting[]): number | null {
  if (tastings.length === 0) return null;
  return tastings.reduce((sum, tasting) => sum + tasting.rating, 0) / tastings.length;
}

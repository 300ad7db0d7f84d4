const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns a comparison key that ignores case, accents and repeated whitespace. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a test for normalized text that contains every word of `searchText`, in any order. */
export function createTextMatcher(searchText: string): (normalizedText: string) => boolean {
  const words = normalizeText(searchText).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Compares by code unit. `Intl.Collator` calls native code for each comparison under Hermes. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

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

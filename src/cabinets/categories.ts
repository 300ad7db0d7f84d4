import type { Category } from '../api/schema';

export const CATEGORIES = ['cigar', 'wine', 'watch', 'tea'] as const satisfies Category[];

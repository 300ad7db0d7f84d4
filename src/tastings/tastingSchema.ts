import { z } from 'zod';

import { i18n } from '../i18n';
import { getToday } from '../utils/dates';
import { notesSchema } from '../utils/textSchemas';

export const MIN_RATING = 1;
export const MAX_RATING = 5;

export const tastingFormSchema = z.object({
  itemId: z.string().min(1, { error: () => i18n.t('tastings:errors.itemRequired') }),
  at: z.iso.date().refine((date) => date <= getToday(), {
    error: () => i18n.t('tastings:errors.futureDate'),
  }),
  rating: z
    .number()
    .min(MIN_RATING, { error: () => i18n.t('tastings:errors.ratingRequired') })
    .max(MAX_RATING),
  notes: notesSchema,
  reduceQuantity: z.boolean(),
});

export type TastingFormInput = z.input<typeof tastingFormSchema>;
export type TastingFormOutput = z.output<typeof tastingFormSchema>;

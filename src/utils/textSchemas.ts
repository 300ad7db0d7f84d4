import { z } from 'zod';

import { i18n } from '../i18n';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => i18n.t('errors:textTooLong', { maxLength }) });
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, {
  error: () => i18n.t('errors:nameRequired'),
});

export const notesSchema = createTextSchema(MAX_NOTES_LENGTH).transform((notes) => notes || null);

import { z } from 'zod';

import { i18n } from '../i18n';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: () => i18n.t('auth:emailInvalid') })),
});

import { z } from 'zod';

import { CATEGORIES } from '../cabinets/categories';
import { i18n } from '../i18n';
import { nameSchema } from '../utils/textSchemas';
import { isSetupCode } from './setupCode';

export const pairingFormSchema = z.object({
  category: z.enum(CATEGORIES),
  name: nameSchema,
  setupCode: z.string().refine(isSetupCode, { error: () => i18n.t('pairing:setupCodeInvalid') }),
  // Spaces are valid at either end of a network's name and password, so neither is trimmed.
  ssid: z.string().min(1, { error: () => i18n.t('pairing:ssidRequired') }),
  password: z.string(),
});

export type PairingFormValues = z.infer<typeof pairingFormSchema>;

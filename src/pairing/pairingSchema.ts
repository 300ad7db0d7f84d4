import { z } from 'zod';

import { CATEGORIES } from '../cabinets/categories';
import { i18n } from '../i18n';
import { nameSchema } from '../utils/textSchemas';
import { isSetupCode } from './setupCode';

const MAX_SSID_BYTES = 32;
/** A WPA key in hexadecimal. A passphrase is shorter. */
const MAX_PASSWORD_BYTES = 64;

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export const pairingFormSchema = z.object({
  category: z.enum(CATEGORIES),
  name: nameSchema,
  setupCode: z.string().refine(isSetupCode, { error: () => i18n.t('pairing:setupCodeInvalid') }),
  // Spaces are valid at either end of a network's name and password, so neither is trimmed.
  ssid: z
    .string()
    .min(1, { error: () => i18n.t('pairing:ssidRequired') })
    .refine((ssid) => countUtf8Bytes(ssid) <= MAX_SSID_BYTES, {
      error: () => i18n.t('pairing:ssidTooLong'),
    }),
  password: z.string().refine((password) => countUtf8Bytes(password) <= MAX_PASSWORD_BYTES, {
    error: () => i18n.t('pairing:passwordTooLong'),
  }),
});

export type PairingFormValues = z.infer<typeof pairingFormSchema>;

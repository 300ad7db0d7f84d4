import type { HotspotCredentials } from '../gateways/hotspotGateway';

const SETUP_CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{16}$/;
const SSID_SUFFIX_LENGTH = 4;

/** Applies Crockford base32's rules: case and separators are ignored, O is 0, and I and L are 1. */
function normalizeSetupCode(text: string): string {
  return text.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

export function isSetupCode(text: string): boolean {
  return SETUP_CODE_PATTERN.test(normalizeSetupCode(text));
}

export function getHotspotCredentials(setupCode: string): HotspotCredentials {
  const code = normalizeSetupCode(setupCode);
  return {
    ssid: `Vitrine-${code.slice(0, SSID_SUFFIX_LENGTH)}`,
    passphrase: code.slice(SSID_SUFFIX_LENGTH),
  };
}

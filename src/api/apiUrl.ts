/** The app config allows cleartext traffic for the cabinet's hotspot, so HTTPS is enforced here. */
export function parseApiUrl(apiUrl: string | undefined): string {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, got ${apiUrl}`);
  }
  return apiUrl.replace(/\/+$/, '');
}

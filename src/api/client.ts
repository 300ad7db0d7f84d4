import { create, isAxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;
/** For photos, imports and exports, which a slow connection cannot transfer in 10 s. */
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  onUnauthorized: (error: unknown) => void;
}

export function configureApiClient({ apiUrl, getToken, onUnauthorized }: ApiClientOptions): void {
  apiClient.defaults.baseURL = apiUrl;
  apiClient.interceptors.request.clear();
  apiClient.interceptors.response.clear();

  apiClient.interceptors.request.use(
    (config) => {
      const token = getToken();
      if (token) config.headers.Authorization = `Bearer ${token}`;
      return config;
    },
    null,
    { synchronous: true },
  );

  apiClient.interceptors.response.use(undefined, (error: unknown) => {
    // A 401 for a wrong sign-in code, or for an earlier session's token, must not end the session.
    if (
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.Authorization === `Bearer ${getToken()}`
    ) {
      onUnauthorized(error);
    }
    throw error;
  });
}

export function getApiUrl(): string {
  return apiClient.getUri();
}

import { create } from 'axios';

import { isNetworkError } from '../api/errors';
import { waitForDuration } from '../utils/timers';

export const POLL_INTERVAL_MS = 1000;
/** Covers a join that completes late, and iOS's local network prompt. */
const FIRST_RESPONSE_TIMEOUT_MS = 15_000;
/** The hotspot can pause while the cabinet's radio changes channel. */
const MAX_MISSED_POLL_COUNT = 3;

/** Separate from `apiClient`, so that the session token never reaches a cabinet. */
export const setupClient = create({ timeout: 3000 });

interface SetupRequest {
  ssid: string;
  password: string;
  serverUrl: string;
  pairingToken: string;
}

type SetupStatus = 'idle' | 'connecting' | 'connected' | 'authFailed' | 'networkNotFound';

/** `unconfirmed` means that the request may have arrived, and the cabinet reported no result. */
export type SetupResult =
  'connected' | 'authFailed' | 'networkNotFound' | 'noAnswer' | 'rejected' | 'unconfirmed';

/** Returns undefined if the cabinet does not answer. */
async function fetchSetupStatus(setupApiUrl: string): Promise<SetupStatus | undefined> {
  try {
    const { data } = await setupClient.get<{ status?: SetupStatus }>(`${setupApiUrl}/setup/status`);
    return data.status;
  } catch {
    return undefined;
  }
}

async function waitForFirstResponse(setupApiUrl: string, signal: AbortSignal): Promise<boolean> {
  const deadline = Date.now() + FIRST_RESPONSE_TIMEOUT_MS;
  while (!signal.aborted && Date.now() < deadline) {
    if (await fetchSetupStatus(setupApiUrl)) return !signal.aborted;
    await waitForDuration(POLL_INTERVAL_MS);
  }
  return false;
}

/** Sends `request` to the cabinet and polls for its result. No error, and so no password, escapes. */
export async function configureCabinet(
  setupApiUrl: string,
  request: SetupRequest,
  deadline: number,
  signal: AbortSignal,
): Promise<SetupResult> {
  if (!(await waitForFirstResponse(setupApiUrl, signal))) return 'noAnswer';
  try {
    await setupClient.post(`${setupApiUrl}/setup`, request);
  } catch (error) {
    return isNetworkError(error) ? 'unconfirmed' : 'rejected';
  }

  let missedPollCount = 0;
  while (!signal.aborted && Date.now() < deadline && missedPollCount < MAX_MISSED_POLL_COUNT) {
    const status = await fetchSetupStatus(setupApiUrl);
    if (status === 'connected' || status === 'authFailed' || status === 'networkNotFound') {
      return status;
    }
    missedPollCount = status ? 0 : missedPollCount + 1;
    await waitForDuration(POLL_INTERVAL_MS);
  }
  return 'unconfirmed';
}

import { apiClient, getApiUrl } from '../api/client';
import type { Pairing, PairingErrorCode, PairingResult } from '../api/schema';
import type { HotspotGateway, JoinFailure } from '../gateways/hotspotGateway';
import { waitForDuration } from '../utils/timers';
import type { PairingFormValues } from './pairingSchema';
import { configureCabinet, POLL_INTERVAL_MS, type SetupResult } from './setupApi';
import { getHotspotCredentials } from './setupCode';

export const PAIRING_TIMEOUT_MS = 90_000;

/** The last thing that the phone observed before the pairing failed. */
export type Observation = JoinFailure | SetupResult;

export const ERROR_CODES_BY_OBSERVATION: Record<Observation, PairingErrorCode> = {
  notJoined: 'NO_HOTSPOT',
  locationDenied: 'NO_HOTSPOT',
  locationOff: 'NO_HOTSPOT',
  wifiOff: 'NO_HOTSPOT',
  noAnswer: 'NO_HOTSPOT',
  authFailed: 'WIFI_AUTH',
  connected: 'CLOUD_TIMEOUT',
  networkNotFound: 'UNKNOWN',
  rejected: 'UNKNOWN',
  unconfirmed: 'UNKNOWN',
};

export type PairingOutcome = { cabinetId: string } | { observation: Observation };

export const PAIRING_STAGES = ['joining', 'configuring', 'claiming'] as const;

export interface PairingProgress {
  stage: (typeof PAIRING_STAGES)[number];
  /** The epoch time at which the wait ends. It is set once the hotspot is joined. */
  deadline?: number;
}

interface PairingAttempt {
  hotspot: HotspotGateway;
  pairing: Pairing;
  values: PairingFormValues;
  isJoinedManually: boolean;
  signal: AbortSignal;
  onProgress: (progress: PairingProgress) => void;
}

/** Returns null without a claim, and on an error, since the phone may still be changing networks. */
async function fetchClaimedCabinetId(
  pairingId: string,
  errorCode?: PairingErrorCode,
): Promise<string | null> {
  try {
    const { data } = await apiClient.post<PairingResult>(`/pairing/${pairingId}/status`, {
      errorCode,
    });
    return data.cabinetId;
  } catch {
    return null;
  }
}

async function configureOverHotspot(
  attempt: PairingAttempt,
): Promise<{ observation: Observation; deadline: number }> {
  const { hotspot, pairing, values, isJoinedManually, signal, onProgress } = attempt;
  const credentials = getHotspotCredentials(values.setupCode);
  try {
    const joinResult = await (isJoinedManually
      ? hotspot.bindToHotspot(credentials)
      : hotspot.joinHotspot(credentials));
    const deadline = Date.now() + PAIRING_TIMEOUT_MS;
    if ('failure' in joinResult) return { observation: joinResult.failure, deadline };

    onProgress({ stage: 'configuring', deadline });
    const request = {
      ssid: values.ssid,
      password: values.password,
      serverUrl: getApiUrl(),
      pairingToken: pairing.pairingToken,
    };
    const observation = await configureCabinet(joinResult.setupApiUrl, request, deadline, signal);
    return { observation, deadline };
  } finally {
    await hotspot.leaveHotspot(credentials);
  }
}

/**
 * Sends the Wi-Fi details to the cabinet over its hotspot, then waits for it to claim the token.
 * Resolves to null if `attempt.signal` aborts.
 */
export async function pairCabinet(attempt: PairingAttempt): Promise<PairingOutcome | null> {
  const { pairing, signal, onProgress } = attempt;
  const { observation, deadline } = await configureOverHotspot(attempt);

  if (observation === 'connected' || observation === 'unconfirmed') {
    onProgress({ stage: 'claiming', deadline });
    do {
      await waitForDuration(POLL_INTERVAL_MS);
      const cabinetId = await fetchClaimedCabinetId(pairing.id);
      if (cabinetId) return { cabinetId };
    } while (!signal.aborted && Date.now() < deadline);
  }
  if (signal.aborted) return null;

  // The failure is shown without waiting for this report, which can take until its timeout.
  void fetchClaimedCabinetId(pairing.id, ERROR_CODES_BY_OBSERVATION[observation]);
  return { observation };
}

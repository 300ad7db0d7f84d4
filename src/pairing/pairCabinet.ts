import { create } from 'axios';

import { apiClient, getApiUrl } from '../api/client';
import type { Pairing, PairingErrorCode, PairingResult } from '../api/schema';
import type { HotspotGateway } from '../gateways/hotspotGateway';
import { waitForDuration } from '../utils/timers';
import type { PairingFormValues } from './pairingSchema';
import { getHotspotCredentials } from './setupCode';

export const PAIRING_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 1000;

export type PairingOutcome = { cabinetId: string } | { errorCode: PairingErrorCode };

const setupClient = create({ timeout: 5000 });

async function configureCabinet(
  hotspot: HotspotGateway,
  { setupCode, ssid, password }: PairingFormValues,
  pairingToken: string,
  deadline: number,
): Promise<string> {
  const credentials = getHotspotCredentials(setupCode);
  try {
    const setupApiUrl = await hotspot.joinHotspot(credentials);
    const serverUrl = getApiUrl();
    await setupClient.post(`${setupApiUrl}/setup`, { ssid, password, serverUrl, pairingToken });
    while (Date.now() < deadline) {
      const { data } = await setupClient.get<{ status: string }>(`${setupApiUrl}/setup/status`);
      if (data.status !== 'connecting') return data.status;
      await waitForDuration(POLL_INTERVAL_MS);
    }
    return 'connecting';
  } finally {
    await hotspot.leaveHotspot(credentials);
  }
}

/** Sends the Wi-Fi details to the cabinet over its hotspot, then waits for it to claim the token. */
export async function pairCabinet(
  hotspot: HotspotGateway,
  values: PairingFormValues,
): Promise<PairingOutcome> {
  const deadline = Date.now() + PAIRING_TIMEOUT_MS;
  const { name, category } = values;
  const { data: pairing } = await apiClient.post<Pairing>('/pairing', { name, category });

  try {
    const setupStatus = await configureCabinet(hotspot, values, pairing.pairingToken, deadline);
    if (setupStatus === 'authFailed') return { errorCode: 'WIFI_AUTH' };
    if (setupStatus !== 'connected') return { errorCode: 'UNKNOWN' };
  } catch {
    return { errorCode: 'NO_HOTSPOT' };
  }

  while (Date.now() < deadline) {
    const { data } = await apiClient.post<PairingResult>(`/pairing/${pairing.id}/status`);
    if (data.cabinetId) return { cabinetId: data.cabinetId };
    await waitForDuration(POLL_INTERVAL_MS);
  }
  return { errorCode: 'CLOUD_TIMEOUT' };
}

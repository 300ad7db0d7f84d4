import axios from 'axios';

import type {
  HotspotCredentials,
  HotspotGateway,
  JoinFailure,
  JoinResult,
} from '../../src/gateways/hotspotGateway';

/** The first group of a setup code selects a pairing failure. */
const JOIN_FAILURES_BY_GROUP: Record<string, JoinFailure | undefined> = {
  XXX1: 'notJoined',
  XXX5: 'locationDenied',
};
const FAULTS_BY_GROUP: Record<string, object | undefined> = {
  XXX2: { rejectPassword: true },
  XXX3: { cloudUnreachable: true },
  XXX4: { networkMissing: true },
};

/** Reaches the simulator's setup API through the dev server, without changing networks. */
export function createSimulatorHotspotGateway(apiUrl: string): HotspotGateway {
  async function joinHotspot({ ssid, passphrase }: HotspotCredentials): Promise<JoinResult> {
    const firstGroup = ssid.replace('Vitrine-', '');
    const failure = JOIN_FAILURES_BY_GROUP[firstGroup];
    if (failure) return { failure };
    const setupApiUrl = `${apiUrl}/dev/simulator/cabinets/${firstGroup}${passphrase}`;
    const faults = FAULTS_BY_GROUP[firstGroup];
    if (faults) await axios.patch(setupApiUrl, faults);
    return { setupApiUrl };
  }

  return {
    canJoinHotspot: true,
    joinHotspot,
    bindToHotspot: joinHotspot,
    async leaveHotspot() {},
    async openWifiSettings() {},
  };
}

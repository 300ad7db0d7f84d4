import axios from 'axios';

import type {
  HotspotCredentials,
  HotspotGateway,
  JoinResult,
} from '../../src/gateways/hotspotGateway';

/** The first group of a setup code selects a pairing failure. */
const MISSING_HOTSPOT_GROUP = 'XXX1';
const FAULTS_BY_GROUP: Record<string, object | undefined> = {
  XXX2: { rejectPassword: true },
  XXX3: { cloudUnreachable: true },
  XXX4: { networkMissing: true },
};

/** Reaches the simulator's setup API through the dev server, without changing networks. */
export function createSimulatorHotspotGateway(apiUrl: string): HotspotGateway {
  async function joinHotspot({ ssid, passphrase }: HotspotCredentials): Promise<JoinResult> {
    const firstGroup = ssid.replace('Vitrine-', '');
    if (firstGroup === MISSING_HOTSPOT_GROUP) return { failure: 'notJoined' };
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

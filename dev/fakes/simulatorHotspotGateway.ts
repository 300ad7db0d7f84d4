import type { HotspotGateway } from '../../src/gateways/hotspotGateway';

/** Reaches the simulator's setup API through the dev server, without changing networks. */
export function createSimulatorHotspotGateway(apiUrl: string): HotspotGateway {
  return {
    async joinHotspot({ ssid, passphrase }) {
      const setupCode = ssid.replace('Vitrine-', '') + passphrase;
      return `${apiUrl}/dev/simulator/cabinets/${setupCode}`;
    },
    async leaveHotspot() {},
  };
}

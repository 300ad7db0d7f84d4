import type { Gateways } from './gateways';
import { createHotspotGateway } from './hotspotGateway';
import { createTokenStorageGateway } from './tokenStorageGateway';

export function createDeviceGateways(): Gateways {
  return {
    hotspot: createHotspotGateway(),
    tokenStorage: createTokenStorageGateway(),
  };
}

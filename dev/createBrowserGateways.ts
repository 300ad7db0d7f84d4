import type { Gateways } from '../src/gateways/gateways';
import { createBrowserTokenStorageGateway } from './fakes/browserTokenStorageGateway';

/** Returns stand-ins for the native modules that do not work in the browser preview. */
export function createBrowserGateways(): Omit<Gateways, 'hotspot'> {
  return {
    tokenStorage: createBrowserTokenStorageGateway(),
  };
}

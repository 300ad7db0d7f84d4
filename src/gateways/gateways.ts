import { createContext, use } from 'react';

import type { AppearanceGateway } from './appearanceGateway';
import type { DatePickerGateway } from './datePickerGateway';
import type { FileGateway } from './fileGateway';
import type { HotspotGateway } from './hotspotGateway';
import type { PhotoGateway } from './photoGateway';
import type { PushGateway } from './pushGateway';
import type { TokenStorageGateway } from './tokenStorageGateway';

/** The phone capabilities that a test or the browser preview cannot run. */
export interface Gateways {
  appearance: AppearanceGateway;
  datePicker: DatePickerGateway;
  files: FileGateway;
  hotspot: HotspotGateway;
  photos: PhotoGateway;
  push: PushGateway;
  tokenStorage: TokenStorageGateway;
}

export const GatewaysContext = createContext<Gateways | null>(null);

export function useGateways(): Gateways {
  const gateways = use(GatewaysContext);
  if (!gateways) throw new Error('useGateways requires a GatewaysContext provider');
  return gateways;
}

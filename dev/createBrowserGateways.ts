import type { Gateways } from '../src/gateways/gateways';
import { createBrowserDatePickerGateway } from './fakes/browserDatePickerGateway';
import { createBrowserPhotoGateway } from './fakes/browserPhotoGateway';
import { createBrowserTokenStorageGateway } from './fakes/browserTokenStorageGateway';

/** Returns stand-ins for the native modules that do not work in the browser preview. */
export function createBrowserGateways(): Omit<Gateways, 'hotspot'> {
  return {
    datePicker: createBrowserDatePickerGateway(),
    photos: createBrowserPhotoGateway(),
    tokenStorage: createBrowserTokenStorageGateway(),
  };
}

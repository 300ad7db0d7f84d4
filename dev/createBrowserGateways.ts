import type { Gateways } from '../src/gateways/gateways';
import { createBrowserAppearanceGateway } from './fakes/browserAppearanceGateway';
import { createBrowserDatePickerGateway } from './fakes/browserDatePickerGateway';
import { createBrowserFileGateway } from './fakes/browserFileGateway';
import { createBrowserPhotoGateway } from './fakes/browserPhotoGateway';
import { createBrowserPushGateway } from './fakes/browserPushGateway';
import { createBrowserTokenStorageGateway } from './fakes/browserTokenStorageGateway';

/** Returns stand-ins for the native modules that do not work in the browser preview. */
export function createBrowserGateways(): Omit<Gateways, 'hotspot'> {
  return {
    appearance: createBrowserAppearanceGateway(),
    datePicker: createBrowserDatePickerGateway(),
    files: createBrowserFileGateway(),
    photos: createBrowserPhotoGateway(),
    push: createBrowserPushGateway(),
    tokenStorage: createBrowserTokenStorageGateway(),
  };
}

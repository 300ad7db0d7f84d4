import { createAppearanceGateway } from './appearanceGateway';
import { createDatePickerGateway } from './datePickerGateway';
import { createFileGateway } from './fileGateway';
import type { Gateways } from './gateways';
import { createHotspotGateway } from './hotspotGateway';
import { createPhotoGateway } from './photoGateway';
import { createPushGateway } from './pushGateway';
import { createTokenStorageGateway } from './tokenStorageGateway';

export function createDeviceGateways(): Gateways {
  return {
    appearance: createAppearanceGateway(),
    datePicker: createDatePickerGateway(),
    files: createFileGateway(),
    hotspot: createHotspotGateway(),
    photos: createPhotoGateway(),
    push: createPushGateway(),
    tokenStorage: createTokenStorageGateway(),
  };
}

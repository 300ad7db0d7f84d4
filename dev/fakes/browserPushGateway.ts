import type { NotificationPermission } from '../../src/gateways/pushGateway';
import { FakePushGateway } from './FakePushGateway';

declare global {
  /** The permission at launch, if an end-to-end test sets one. */
  var vitrineNotificationPermission: NotificationPermission | undefined;
  /** For end-to-end tests and the browser's console. */
  var vitrinePush: FakePushGateway;
}

export function createBrowserPushGateway(): FakePushGateway {
  globalThis.vitrinePush = new FakePushGateway(globalThis.vitrineNotificationPermission);
  return globalThis.vitrinePush;
}

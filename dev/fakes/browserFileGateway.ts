import type { FileGateway } from '../../src/gateways/fileGateway';

export function createBrowserFileGateway(): FileGateway {
  return {};
}

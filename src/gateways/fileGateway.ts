export type FileGateway = object;

export function createFileGateway(): FileGateway {
  return {};
}

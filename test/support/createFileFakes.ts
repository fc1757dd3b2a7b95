import type { FileClients } from '../../src/clients/fileClients';

export function createFileFakes(): FileClients {
  return {};
}

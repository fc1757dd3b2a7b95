import type { FileClients } from '../../src/clients/fileClients';

export function createFileStandIns(): FileClients {
  return {};
}

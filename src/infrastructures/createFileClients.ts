import type { FileClients } from '../clients/fileClients';

export function createFileClients(): FileClients {
  return {};
}

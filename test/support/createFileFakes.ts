import type { FileClients } from '../../src/clients/fileClients';

export function createFileFakes(): FileClients {
  return {
    pickCsvFile: async () => ({ name: 'intake.csv', formPart: new Blob(['name,email']), release: async () => {} }),
    saveDownload: async () => 'saved',
  };
}

import type { ImageClients } from '../../src/clients/imageClients';

export function createImageFakes(): ImageClients {
  return {};
}

import type { ImageClients } from '../../src/clients/imageClients';

export function createImageStandIns(): ImageClients {
  return {};
}

import type { ImageClients } from '../clients/imageClients';

export function createImageClients(): ImageClients {
  return {};
}

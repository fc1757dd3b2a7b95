import type { ItemCreation, ItemDeletion } from '../threads/entries';
import type { ReadMarkerWrite } from '../threads/readMarkers';

export type ChatWrite =
  ({ kind: 'sendMessage' } & ItemCreation) | ({ kind: 'deleteMessage' } & ItemDeletion) | ReadMarkerWrite;

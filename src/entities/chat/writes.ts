import type { ReadMarkerWrite } from '../threads/readMarkers';

export type ChatWrite = ReadMarkerWrite;

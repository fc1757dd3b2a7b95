import type { ChatWrite } from '../../entities/chat/writes';
import type { WriteSenders } from '../queue/writeSender';
import { sendReadMarker } from '../threads/readMarkers';

export const chatWriteSenders: WriteSenders<ChatWrite> = { updateReadMarker: sendReadMarker };

import type { ChatWrite } from '../../entities/chat/writes';
import type { WriteSenders } from '../queue/writeSender';

export const chatWriteSenders: WriteSenders<ChatWrite> = {};

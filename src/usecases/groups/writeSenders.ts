import type { GroupWrite } from '../../entities/groups/writes';
import type { WriteSenders } from '../queue/writeSender';

export const groupWriteSenders: WriteSenders<GroupWrite> = {};

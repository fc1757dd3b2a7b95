import type { Write } from '../../entities/writes';
import { appointmentWriteSenders } from '../appointments/writeSenders';
import { chatWriteSenders } from '../chat/writeSenders';
import { groupWriteSenders } from '../groups/writeSenders';
import { notificationWriteSenders } from '../notifications/writeSenders';
import type { WriteSender, WriteSenders } from './writeSender';

const SENDERS_BY_KIND: WriteSenders<Write> = {
  ...appointmentWriteSenders,
  ...chatWriteSenders,
  ...groupWriteSenders,
  ...notificationWriteSenders,
};

export const sendWrite: WriteSender = (session, write) => (SENDERS_BY_KIND[write.kind] as WriteSender)(session, write);

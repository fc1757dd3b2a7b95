import type { AppointmentEditorWrite } from '../../entities/appointmentEditor/writes';
import type { WriteSenders } from '../queue/writeSender';

export const appointmentEditorWriteSenders: WriteSenders<AppointmentEditorWrite> = {};

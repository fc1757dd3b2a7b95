import type { AppointmentWrite } from '../../entities/appointments/writes';
import type { WriteSenders } from '../queue/writeSender';

export const appointmentWriteSenders: WriteSenders<AppointmentWrite> = {};

export type AppointmentWrite = never;

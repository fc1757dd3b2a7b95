export type AppointmentEditorWrite = never;

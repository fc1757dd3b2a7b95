export const appointmentEditorErrorMessages: Record<string, string> = {};

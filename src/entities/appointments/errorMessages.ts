export const appointmentErrorMessages: Record<string, string> = {};

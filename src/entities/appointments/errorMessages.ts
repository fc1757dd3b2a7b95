export const appointmentErrorMessages: Record<string, string> = {
  appointment_cancelled: 'This appointment has been cancelled',
};

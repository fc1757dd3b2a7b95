export const meetingErrorMessages: Record<string, string> = {};

export const chatErrorMessages: Record<string, string> = {};

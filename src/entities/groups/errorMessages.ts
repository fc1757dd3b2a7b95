export const groupErrorMessages: Record<string, string> = {};

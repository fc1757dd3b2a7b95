export const newsErrorMessages: Record<string, string> = {};

export type MeetingClients = Record<never, never>;

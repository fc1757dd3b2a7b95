export type FileClients = Record<never, never>;

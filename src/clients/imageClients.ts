export type ImageClients = Record<never, never>;

export type ChatWrite = never;

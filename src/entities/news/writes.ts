export type NewsWrite = never;

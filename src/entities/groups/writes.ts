export type GroupWrite = never;

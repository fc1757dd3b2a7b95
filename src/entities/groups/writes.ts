import type { ItemCreation, ItemDeletion } from '../threads/entries';

export type GroupWrite = ({ kind: 'createGroupPost' } & ItemCreation) | ({ kind: 'deleteGroupPost' } & ItemDeletion);

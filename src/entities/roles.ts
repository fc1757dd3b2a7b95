export const ROLE_LABELS = {
  participant: 'Participant',
  employee: 'Employee',
  editor: 'Editor',
  admin: 'Administrator',
};

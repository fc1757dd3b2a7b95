export const groupErrorMessages: Record<string, string> = {
  group_owner_must_stay: 'The owner must hand the group over first',
  invalid_group_owner: 'Only an employee in this group can become its owner',
  too_many_group_members: 'A group can have up to 1,000 members',
};

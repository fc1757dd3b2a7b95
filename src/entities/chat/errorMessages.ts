export const chatErrorMessages: Record<string, string> = {
  recipient_unavailable: 'This person can no longer receive messages',
  too_many_chat_members: 'A group chat can have up to 200 people',
};

import type { ComponentProps } from 'react';

import type { ManagedUser } from '../../../entities/account/managedUsers';
import type { Role } from '../../../entities/people';
import { ROLE_LABELS } from '../../../entities/roles';
import type { RequestSheet } from '../../components/RequestSheet';
import { useToast } from '../../components/Toast';
import { useSession } from '../../contexts/SessionContext';
import { useUserWrites } from '../../queries/managedUsers';

export type UserPrompt = Omit<ComponentProps<typeof RequestSheet>, 'visible' | 'onClose'>;

type UserPrompts = {
  createRolePrompt(user: ManagedUser, role: Role): UserPrompt;
  createResendPrompt(user: ManagedUser): UserPrompt;
  createDeactivationPrompt(user: ManagedUser): UserPrompt;
  createReactivationPrompt(user: ManagedUser): UserPrompt;
};

/** Returns the question and the request of each action that an administrator confirms. */
export function useUserPrompts(): UserPrompts {
  const { api, userId } = useSession();
  const { updateUser } = useUserWrites();
  const showToast = useToast();

  return {
    createRolePrompt: ({ id, displayName }, role) => ({
      title: `Change the role to ${ROLE_LABELS[role]}?`,
      message:
        id === userId
          ? 'You lose access to Admin at once. Only another administrator can give it back.'
          : `This applies at once. ${displayName} does not have to sign in again.`,
      confirmLabel: 'Change role',
      destructive: id === userId,
      sendRequest: () => updateUser(id, { role }).then(() => showToast('Role changed')),
    }),
    createResendPrompt: ({ id, email }) => ({
      title: 'Resend the invitation?',
      message: `A new code goes to ${email}. The previous code stops working.`,
      confirmLabel: 'Resend',
      sendRequest: async () => {
        await api.POST('/users/{user_id}/invitation', { params: { path: { user_id: id } } });
        showToast('Invitation sent');
      },
    }),
    createDeactivationPrompt: ({ id, displayName }) => ({
      title: id === userId ? 'Deactivate your own account?' : `Deactivate ${displayName}?`,
      message:
        id === userId
          ? 'You are signed out on every device and cannot sign in. Only another administrator can undo this.'
          : 'They are signed out on every device and cannot sign in. Nothing is deleted, and you can undo this.',
      confirmLabel: 'Deactivate',
      dismissLabel: 'Keep active',
      destructive: true,
      sendRequest: () => updateUser(id, { active: false }).then(() => showToast(`${displayName} is deactivated`)),
    }),
    createReactivationPrompt: ({ id, displayName, hasPassword }) => ({
      title: `Reactivate ${displayName}?`,
      message: hasPassword
        ? 'They can sign in again with their password, and find everything as they left it.'
        : 'They get a new invitation to choose a password.',
      confirmLabel: 'Reactivate',
      sendRequest: () => updateUser(id, { active: true }).then(() => showToast(`${displayName} is active again`)),
    }),
  };
}

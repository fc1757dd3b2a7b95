import RoleIcon from '@material-symbols/svg-400/rounded/badge.svg';
import EditIcon from '@material-symbols/svg-400/rounded/edit.svg';
import ResendIcon from '@material-symbols/svg-400/rounded/forward_to_inbox.svg';
import ReactivateIcon from '@material-symbols/svg-400/rounded/person_check.svg';
import DeactivateIcon from '@material-symbols/svg-400/rounded/person_off.svg';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getUserStatus, type ManagedUser, ROLE_OPTIONS } from '../../../entities/account/managedUsers';
import { ROLE_LABELS } from '../../../entities/roles';
import type { SheetAction } from '../../components/ActionSheet';
import { OnlineActionSheet } from '../../components/OnlineActionSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { RequestSheet } from '../../components/RequestSheet';
import { type UserPrompt, useUserPrompts } from './useUserPrompts';

const NO_PROMPT: UserPrompt = { title: '', message: '', confirmLabel: '', sendRequest: async () => {} };

type Props = { user: ManagedUser | null; onClose: () => void };

/** The actions for `user`, and the sheets that they lead to. */
export function UserSheets({ user, onClose }: Props) {
  const navigation = useNavigation();
  const prompts = useUserPrompts();
  const [roleSheetUser, setRoleSheetUser] = useState<ManagedUser | null>(null);
  const [prompt, setPrompt] = useState<UserPrompt | null>(null);

  function listActions(user: ManagedUser): SheetAction[] {
    const actions: (SheetAction | false)[] = [
      {
        label: 'Edit name and e-mail',
        description: user.email,
        icon: EditIcon,
        onPress: () => navigation.navigate('UserEditor', { user }),
      },
      {
        label: 'Change role',
        description: ROLE_LABELS[user.role],
        icon: RoleIcon,
        onPress: () => setRoleSheetUser(user),
      },
      getUserStatus(user) === 'invited' && {
        label: 'Resend invitation',
        description: 'No password chosen yet',
        icon: ResendIcon,
        onPress: () => setPrompt(prompts.createResendPrompt(user)),
      },
      user.active && {
        label: 'Deactivate',
        icon: DeactivateIcon,
        destructive: true,
        onPress: () => setPrompt(prompts.createDeactivationPrompt(user)),
      },
      !user.active && {
        label: 'Reactivate',
        icon: ReactivateIcon,
        onPress: () => setPrompt(prompts.createReactivationPrompt(user)),
      },
    ];
    return actions.filter((action) => !!action);
  }

  return (
    <>
      <OnlineActionSheet
        visible={user !== null}
        title={user?.displayName}
        actions={user ? listActions(user) : []}
        onClose={onClose}
      />
      <OptionSheet
        visible={roleSheetUser !== null}
        title={`Role of ${roleSheetUser?.displayName}`}
        options={ROLE_OPTIONS}
        value={roleSheetUser?.role}
        onSelect={(role) => {
          if (roleSheetUser && role !== roleSheetUser.role) setPrompt(prompts.createRolePrompt(roleSheetUser, role));
        }}
        onClose={() => setRoleSheetUser(null)}
      />
      <RequestSheet {...(prompt ?? NO_PROMPT)} visible={prompt !== null} onClose={() => setPrompt(null)} />
    </>
  );
}

import { useEffect, useRef, useState } from 'react';

import { userSchema } from '../../../entities/account/formSchemas';
import type { ManagedUser } from '../../../entities/account/managedUsers';
import { toApiFailure } from '../../../entities/apiError';
import { getErrorMessage } from '../../../entities/errorMessages';
import type { Role } from '../../../entities/people';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { DiscardChangesPrompt } from '../../components/DiscardChangesPrompt';
import { EmailField } from '../../components/EmailField';
import { FormHeader } from '../../components/FormHeader';
import { FormScrollView } from '../../components/FormScrollView';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import type { TextInputHandle } from '../../components/TextInput';
import { useToast } from '../../components/Toast';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { useUserWrites } from '../../queries/managedUsers';
import { RoleSection } from './RoleSection';

function getEmailHint(user: ManagedUser | undefined): string {
  if (!user) return 'They get an e-mail with a code to choose their own password.';
  return user.active && !user.hasPassword ? 'A new address gets a new invitation.' : 'They sign in with this address.';
}

/** The form has checked the name, so input that the server calls invalid is the address. */
function getEmailRefusal(error: unknown): string | undefined {
  const { code } = toApiFailure(error);
  if (code === 'invalid_input') return 'This is not an e-mail address';
  return code === 'email_taken' ? getErrorMessage(error) : undefined;
}

export function UserEditorScreen({ navigation, route }: ScreenProps<'UserEditor'>) {
  const user = route.params?.user;
  const { createUser, updateUser } = useUserWrites();
  const showToast = useToast();
  const emailRef = useRef<TextInputHandle>(null);
  const [role, setRole] = useState<Role>('participant');
  const [isSaved, setIsSaved] = useState(false);
  const initialValues = { displayName: user?.displayName ?? '', email: user?.email ?? '' };
  const form = useForm({
    initialValues,
    schema: userSchema,
    onSubmit: async (values) => {
      await (user ? updateUser(user.id, values) : createUser({ ...values, role }));
      showToast(user ? 'Changes saved' : `Invitation sent to ${values.email.trim()}`);
      setIsSaved(true);
    },
  });
  const emailRefusal = getEmailRefusal(form.submitError);
  const hasChanges = form.values.displayName !== initialValues.displayName || form.values.email !== initialValues.email;

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen grouped>
      <FormHeader
        title={user ? 'Edit user' : 'New user'}
        submitLabel={user ? 'Save' : 'Create'}
        submitting={form.isSubmitting}
        onCancel={navigation.goBack}
        onSubmit={form.submit}
      />
      <ConnectedOfflineBanner />
      <FormScrollView>
        {!!form.submitError && !emailRefusal && (
          <NoticeBanner tone="danger" title="Not saved" message={getErrorMessage(form.submitError)} />
        )}
        <TextField
          {...form.getFieldProps('displayName')}
          label="Name"
          autoFocus={!user}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailRef.current?.focus()}
        />
        <EmailField
          {...form.getFieldProps('email')}
          {...(emailRefusal && { error: emailRefusal })}
          ref={emailRef}
          hint={getEmailHint(user)}
          autoComplete="off"
          returnKeyType="done"
        />
        {!user && <RoleSection role={role} onChange={setRole} />}
      </FormScrollView>
      <DiscardChangesPrompt hasChanges={hasChanges && !isSaved} />
    </Screen>
  );
}

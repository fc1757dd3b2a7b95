import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { changePasswordSchema } from '../../../entities/account/formSchemas';
import { toApiFailure } from '../../../entities/apiError';
import { NEW_PASSWORD_HINT } from '../../../entities/authenticationSchemas';
import { getErrorMessage } from '../../../entities/errorMessages';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { DiscardChangesPrompt } from '../../components/DiscardChangesPrompt';
import { FieldError } from '../../components/FieldError';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { TextInputHandle } from '../../components/TextInput';
import { useToast } from '../../components/Toast';
import { useSession } from '../../contexts/SessionContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { api } = useSession();
  const showToast = useToast();
  const newPasswordRef = useRef<TextInputHandle>(null);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: changePasswordSchema,
    onSubmit: async (body) => {
      await api.PUT('/profile/password', { body });
      showToast('Your password is changed');
      setIsSaved(true);
    },
  });
  const submitMessage = form.submitError ? getErrorMessage(form.submitError) : undefined;
  const isPasswordWrong = toApiFailure(form.submitError).code === 'wrong_password';

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen>
      <BackHeader title="Change password" onBack={navigation.goBack} />
      <ConnectedOfflineBanner />
      <FormScrollView contentStyle={styles.content}>
        <Text color="textSecondary">You stay signed in on this phone. Your other devices are signed out.</Text>
        <TextField
          {...form.getFieldProps('currentPassword')}
          {...(isPasswordWrong && { error: submitMessage })}
          label="Current password"
          autoFocus
          secureTextEntry
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <TextField
          {...form.getFieldProps('newPassword')}
          ref={newPasswordRef}
          label="New password"
          hint={NEW_PASSWORD_HINT}
          secureTextEntry
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        {!isPasswordWrong && <FieldError message={submitMessage} />}
        <Button label="Save password" submitting={form.isSubmitting} onPress={form.submit} style={styles.submit} />
      </FormScrollView>
      <DiscardChangesPrompt hasChanges={!isSaved && form.values.newPassword !== ''} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.md },
  submit: { marginTop: spacing.sm },
});

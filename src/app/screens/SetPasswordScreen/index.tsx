import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { toApiFailure } from '../../../entities/apiError';
import { NEW_PASSWORD_HINT, setPasswordSchema } from '../../../entities/authenticationSchemas';
import { getErrorMessage } from '../../../entities/errorMessages';
import { signIn } from '../../../usecases/session/signIn';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { SignedOutForm } from '../../components/SignedOutForm';
import { TextField } from '../../components/TextField';
import type { TextInputHandle } from '../../components/TextInput';
import { useToast } from '../../components/Toast';
import { useRoot } from '../../contexts/RootContext';
import { useForm } from '../../hooks/useForm';
import type { SignedOutScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/metrics';

export function SetPasswordScreen({ navigation, route }: SignedOutScreenProps<'SetPassword'>) {
  const { email } = route.params;
  const root = useRoot();
  const showToast = useToast();
  const passwordRef = useRef<TextInputHandle>(null);
  const form = useForm({
    initialValues: { code: '', password: '' },
    schema: setPasswordSchema,
    onSubmit: async ({ code, password }) => {
      await root.publicApi.POST('/auth/reset/confirm', { body: { email, code, password } });
      showToast('Your password is set');
      // The code is used up, so a failed sign-in continues on the sign-in screen.
      await signIn(root, { email, password }).catch(() => navigation.popToTop());
    },
  });
  const submitMessage = form.submitError ? getErrorMessage(form.submitError) : undefined;
  const isCodeRefused = toApiFailure(form.submitError).code === 'invalid_code';

  return (
    <Screen>
      <BackHeader onBack={navigation.goBack} />
      <SignedOutForm
        title="Set a new password"
        message={`If ${email} has an account, the code is in its inbox. It can take a minute to arrive.`}
      >
        <TextField
          {...form.getFieldProps('code')}
          {...(isCodeRefused && { error: submitMessage })}
          label="Code"
          autoFocus
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          maxLength={32}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <TextField
          {...form.getFieldProps('password')}
          ref={passwordRef}
          label="New password"
          hint={NEW_PASSWORD_HINT}
          secureTextEntry
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        {!isCodeRefused && <FieldError message={submitMessage} />}
        <View style={styles.actions}>
          <Button label="Set password" submitting={form.isSubmitting} onPress={form.submit} />
          <Button label="Get a new code" variant="text" onPress={navigation.goBack} />
        </View>
      </SignedOutForm>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 6, marginTop: spacing.sm },
});

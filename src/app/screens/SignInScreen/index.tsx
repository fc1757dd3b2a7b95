import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { hasStatus } from '../../../entities/apiError';
import { signInSchema } from '../../../entities/authenticationSchemas';
import { getErrorMessage } from '../../../entities/errorMessages';
import { signIn } from '../../../usecases/session/signIn';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { FieldError } from '../../components/FieldError';
import { FormScrollView } from '../../components/FormScrollView';
import { Logo } from '../../components/Logo';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { TextInputHandle } from '../../components/TextInput';
import { useRoot } from '../../contexts/RootContext';
import { useForm } from '../../hooks/useForm';
import type { SignedOutScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/metrics';

const SHORT_SCREEN_HEIGHT = 700;

export function SignInScreen({ navigation }: SignedOutScreenProps<'SignIn'>) {
  const root = useRoot();
  const wasRevoked = useStore(root.authentication, (state) => state.wasRevoked);
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const passwordRef = useRef<TextInputHandle>(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    onSubmit: (values) => signIn(root, values),
  });
  const submitMessage = form.submitError ? getErrorMessage(form.submitError) : undefined;
  const isRefused = hasStatus(form.submitError, 401);

  return (
    <Screen>
      <FormScrollView contentStyle={[styles.content, isShortScreen && styles.shortContent]}>
        <View style={!isShortScreen && styles.introduction}>
          <Logo />
          <Text role="heading" variant="largeTitle" style={styles.title}>
            Skillyard
          </Text>
          <Text color="textSecondary">Your day at the training centre.</Text>
        </View>
        {wasRevoked && <NoticeBanner tone="info" message="You were signed out. Please sign in again." />}
        <EmailField
          {...form.getFieldProps('email')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <TextField
          {...form.getFieldProps('password')}
          {...(isRefused && { error: submitMessage })}
          ref={passwordRef}
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        {!isRefused && <FieldError message={submitMessage} />}
        <View style={styles.actions}>
          <Button label="Sign in" submitting={form.isSubmitting} onPress={form.submit} />
          <Button
            label="Forgot password?"
            variant="text"
            onPress={() => navigation.navigate('RequestCode', { email: form.values.email })}
          />
        </View>
        <Text variant="secondary" color="textSecondary" align="center" style={styles.footer}>
          No account yet? Ask the centre’s office.
        </Text>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xxl, paddingTop: 64, paddingBottom: spacing.md },
  shortContent: { paddingTop: spacing.lg },
  introduction: { marginBottom: spacing.xl },
  title: { marginTop: spacing.xl, marginBottom: spacing.xs },
  actions: { gap: 6, marginTop: spacing.sm },
  footer: { marginTop: 'auto' },
});

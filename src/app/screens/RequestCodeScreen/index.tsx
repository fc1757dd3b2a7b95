import { StyleSheet, View } from 'react-native';

import { emailSchema, requestCodeSchema } from '../../../entities/authenticationSchemas';
import { getErrorMessage } from '../../../entities/errorMessages';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { SignedOutForm } from '../../components/SignedOutForm';
import { useRoot } from '../../contexts/RootContext';
import { useForm } from '../../hooks/useForm';
import type { SignedOutScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/metrics';

export function RequestCodeScreen({ navigation, route }: SignedOutScreenProps<'RequestCode'>) {
  const { publicApi } = useRoot();
  const form = useForm({
    initialValues: { email: route.params.email },
    schema: requestCodeSchema,
    onSubmit: async ({ email }) => {
      await publicApi.POST('/auth/reset', { body: { email } });
      navigation.navigate('SetPassword', { email: email.trim() });
    },
  });

  function enterExistingCode(): void {
    const email = form.values.email.trim();
    // Submitting an invalid address sends nothing and shows the field's error.
    if (emailSchema.validate(email).error) form.submit();
    else navigation.navigate('SetPassword', { email });
  }

  return (
    <Screen>
      <BackHeader onBack={navigation.goBack} />
      <SignedOutForm
        title="Reset your password"
        message="We will e-mail you a code to set a new password. New here? Use the code from your welcome e-mail."
      >
        <EmailField {...form.getFieldProps('email')} autoFocus returnKeyType="send" onSubmitEditing={form.submit} />
        <FieldError message={form.submitError ? getErrorMessage(form.submitError) : undefined} />
        <View style={styles.actions}>
          <Button label="Send code" submitting={form.isSubmitting} onPress={form.submit} />
          <Button label="I already have a code" variant="text" onPress={enterExistingCode} />
        </View>
      </SignedOutForm>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 6, marginTop: spacing.sm },
});

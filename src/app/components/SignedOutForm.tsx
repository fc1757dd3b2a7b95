import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/metrics';
import { FormScrollView } from './FormScrollView';
import { Text } from './Text';

type Props = { title: string; message: string; children: ReactNode };

/** The layout of a step of the password reset. */
export function SignedOutForm({ title, message, children }: Props) {
  return (
    <FormScrollView contentStyle={styles.content}>
      <View style={styles.introduction}>
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xxl, paddingTop: spacing.sm },
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
});

import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../styles/metrics';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

type Props = {
  illustration?: IllustrationName;
  title: string;
  message?: string;
  action?: ComponentProps<typeof Button>;
  /** Set inside a list or scroll view. Otherwise the state fills the free space and scrolls by itself. */
  inline?: boolean;
};

export function EmptyState({ illustration, title, message, action, inline = false }: Props) {
  const content = (
    <View style={[styles.content, !illustration && styles.textOnly]}>
      {illustration && <Illustration name={illustration} />}
      <Text role="heading" variant="headline" align="center" style={styles.title}>
        {title}
      </Text>
      {!!message && (
        <Text variant="secondary" color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="tonal" {...action} style={styles.action} />}
    </View>
  );
  if (inline) {
    return content;
  }
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.filling}>
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1, paddingBottom: 56 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.xxxl },
  textOnly: { paddingVertical: spacing.xs },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xxl },
});

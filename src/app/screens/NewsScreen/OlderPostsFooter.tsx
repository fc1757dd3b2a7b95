import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../entities/errorMessages';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Spinner } from '../../components/Spinner';
import { spacing } from '../../styles/metrics';

type Props = { error: Error | null; onRetry: () => void };

export function OlderPostsFooter({ error, onRetry }: Props) {
  return (
    <View style={styles.footer}>
      {error ? (
        <NoticeBanner
          tone="neutral"
          title="Could not load older posts"
          message={getErrorMessage(error)}
          actions={[{ label: 'Try again', onPress: onRetry }]}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg },
});

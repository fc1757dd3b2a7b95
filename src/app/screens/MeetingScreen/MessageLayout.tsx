import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

type Props = {
  symbol: ReactNode;
  title: string;
  message?: string;
  /** The buttons. */
  children: ReactNode;
};

export const SYMBOL_SIZE = 40;

/** Matches the room page's own messages, so that the change from app to page is not visible. */
export function MessageLayout({ symbol, title, message, children }: Props) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.scrollView} contentContainerStyle={styles.content}>
      <View style={styles.message}>
        <View style={styles.disc}>{symbol}</View>
        <Text role="heading" variant="title" weight="semibold" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { backgroundColor: colors.backgroundGrouped },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  disc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.accentContainer,
  },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { FooterBar } from '../../components/FooterBar';
import { spacing } from '../../styles/metrics';

type Props = { children: ReactNode };

/** Buttons with this style share the bar's width, and stack when their labels do not fit side by side. */
export const actionStyle: ViewStyle = { flexGrow: 1, minWidth: '30%', maxWidth: '100%' };

export function ActionBar({ children }: Props) {
  return (
    <FooterBar>
      <View style={styles.buttons}>{children}</View>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
});

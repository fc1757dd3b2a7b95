import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { textStyles, type TextVariant } from '../styles/typography';

type Props = { variant: TextVariant; children: ReactNode };

/** Centres `children` vertically on the first line of an adjacent text of `variant`, at any system text size. */
export function FirstLineSlot({ variant, children }: Props) {
  const { fontScale } = useWindowDimensions();
  return <View style={[styles.slot, { minHeight: textStyles[variant].lineHeight * fontScale }]}>{children}</View>;
}

const styles = StyleSheet.create({
  slot: { alignSelf: 'flex-start', justifyContent: 'center' },
});

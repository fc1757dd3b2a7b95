import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SurfaceContext } from '../styles/surface';
import { useTheme } from '../styles/theme';

type Props = {
  /** Uses the grey background of grouped lists and forms. */
  grouped?: boolean;
  /** Set on tab screens, where the tab bar covers the bottom safe area. */
  hasTabBar?: boolean;
  children: ReactNode;
};

/** The root of every screen: background and safe areas. */
export function Screen({ grouped = false, hasTabBar = false, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const surface = grouped ? 'backgroundGrouped' : 'background';
  const frameStyle = {
    backgroundColor: colors[surface],
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <SurfaceContext value={surface}>
      <View style={[styles.fill, frameStyle]}>
        <View style={styles.fill}>{children}</View>
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

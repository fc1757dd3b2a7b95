import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '../styles/metrics';
import { SurfaceContext } from '../styles/surface';
import { createThemedStyles } from '../styles/theme';
import { Divider } from './Divider';
import { Text } from './Text';

type Props = { title?: string; footer?: string; children: ReactNode; style?: StyleProp<ViewStyle> };

/** A card on a grouped screen, with a divider between its direct children. */
export function ListSection({ title, footer, children, style }: Props) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.section, style]}>
      {!!title && (
        <Text role="heading" variant="label" color="textSecondary" style={styles.caption}>
          {title}
        </Text>
      )}
      <SurfaceContext value="card">
        <View style={styles.card}>
          {rows.map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider inset={spacing.lg} />}
              {row}
            </Fragment>
          ))}
        </View>
      </SurfaceContext>
      {!!footer && (
        <Text variant="secondary" color="textSecondary" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.lg },
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
}));

import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { spacing } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { PickerCell } from './PickerCell';

type Props = { title?: string; columnCount: number; cells: ComponentProps<typeof PickerCell>[] };

export function PickerGrid({ title, columnCount, cells }: Props) {
  const styles = useStyles();
  const rows = Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) =>
    cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <View style={styles.grid}>
      {!!title && (
        <Text variant="label" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((cell) => (
            <PickerCell key={cell.accessibilityLabel} {...cell} style={styles.cell} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: spacing.xs },
  title: { marginBottom: 2 },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1, backgroundColor: colors.track },
}));

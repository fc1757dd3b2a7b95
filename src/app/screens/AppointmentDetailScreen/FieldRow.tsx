import ChevronIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FirstLineSlot } from '../../components/FirstLineSlot';
import { Icon, type IconSource } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SCREEN_PADDING } from '../../styles/metrics';

type Props = {
  icon: IconSource;
  note?: string;
  /** Makes the row a button with this accessible name. */
  action?: { label: string; onPress: () => void };
  children: ReactNode;
};

export function FieldRow({ icon, note, action, children }: Props) {
  const content = (
    <>
      <FirstLineSlot variant="body">
        <Icon source={icon} size={22} color="textSecondary" />
      </FirstLineSlot>
      <View style={styles.texts}>
        <Text selectable={!action}>{children}</Text>
        {!!note && (
          <Text variant="secondary" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
    </>
  );
  if (!action) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable aria-label={action.label} hitSlop={6} onPress={action.onPress} style={styles.row}>
      {content}
      <FirstLineSlot variant="body">
        <Icon source={ChevronIcon} size={22} color="textSecondary" />
      </FirstLineSlot>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingHorizontal: SCREEN_PADDING, paddingVertical: 7 },
  texts: { flex: 1 },
});

import BackIcon from '@material-symbols/svg-400/rounded/chevron_left.svg';
import ForwardIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../styles/metrics';

type Props = {
  label: string;
  /** Adds a chevron and moves the link to the end of its row. */
  direction?: 'back' | 'forward';
  onPress: () => void;
};

export function MenuCardLink({ label, direction, onPress }: Props) {
  return (
    <Touchable onPress={() => onPress()} style={[styles.link, direction && styles.trailing]}>
      {direction === 'back' && <Icon source={BackIcon} size={20} color="onAccentContainer" />}
      <Text variant="secondary" weight="semibold" color="onAccentContainer">
        {label}
      </Text>
      {direction === 'forward' && <Icon source={ForwardIcon} size={20} color="onAccentContainer" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  trailing: { marginLeft: 'auto' },
});

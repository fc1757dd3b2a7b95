import AddIcon from '@material-symbols/svg-400/rounded/add.svg';

import { radius, SCREEN_PADDING, shadows, spacing } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  icon?: IconSource;
};

const BUTTON_SIZE = 56;

/** Bottom padding that lets a list scroll its last row above the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + spacing.xxxl;

export function FloatingButton({ label, onPress, icon = AddIcon }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon source={icon} size={28} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SCREEN_PADDING,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.bubble,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
}));

import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_TARGET, radius, spacing } from '../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  onCancel: () => void;
  /** Omit for a header without a submit action. */
  onSubmit?: () => void;
  submitLabel?: string;
  submitting?: boolean;
  submitDisabled?: boolean;
};

/** Cancel, title and Save. */
export function FormHeader({
  title,
  onCancel,
  onSubmit,
  submitLabel = 'Save',
  submitting = false,
  submitDisabled = false,
}: Props) {
  return (
    <View style={styles.header}>
      <Touchable onPress={() => onCancel()} style={styles.action}>
        <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>Cancel</Text>
      </Touchable>
      <Text
        role="heading"
        variant="headline"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {onSubmit ? (
        <Touchable
          aria-label={submitLabel}
          aria-busy={submitting}
          disabled={submitting || submitDisabled}
          onPress={() => onSubmit()}
          style={[styles.action, styles.submit, submitDisabled && styles.disabled]}
        >
          {submitting ? (
            <Spinner />
          ) : (
            <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {submitLabel}
            </Text>
          )}
        </Touchable>
      ) : (
        <View style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  action: {
    minWidth: 76,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  submit: { alignItems: 'flex-end' },
  disabled: { opacity: DISABLED_OPACITY },
  title: { flex: 1 },
});

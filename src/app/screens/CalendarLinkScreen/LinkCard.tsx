import OpenIcon from '@material-symbols/svg-400/rounded/calendar_add_on.svg';
import CopyIcon from '@material-symbols/svg-400/rounded/content_copy.svg';
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { ListSection } from '../../components/ListSection';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useClients } from '../../contexts/RootContext';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

/** `url` is undefined while it loads. */
type Props = { url: string | undefined };

const ADDRESS_MIN_HEIGHT = 64;

export function LinkCard({ url = '' }: Props) {
  const styles = useStyles();
  const { clipboard, links } = useClients();
  const showToast = useToast();
  // With the webcal scheme a calendar app subscribes; with https it would import the events once.
  const opening = useMutation({ mutationFn: () => links.openUrl(url.replace(/^https?:/, 'webcal:')) });

  function copyLink(): void {
    clipboard.copyText(url);
    showToast('Link copied');
  }

  return (
    <ListSection>
      <View style={styles.card}>
        <View style={styles.introduction}>
          <Text role="heading" variant="headline">
            Your appointments in your own calendar
          </Text>
          <Text variant="secondary" color="textSecondary">
            Keep this link to yourself. Anyone who has it can see your appointments.
          </Text>
        </View>
        {url ? (
          <View style={styles.address}>
            <Text selectable variant="secondary">
              {url}
            </Text>
          </View>
        ) : (
          <Skeleton>
            <SkeletonBlock height={ADDRESS_MIN_HEIGHT} borderRadius={radius.control} />
          </Skeleton>
        )}
        <View style={styles.buttons}>
          <Button label="Copy" icon={CopyIcon} disabled={!url} onPress={copyLink} />
          <Button label="Open in calendar" icon={OpenIcon} variant="tonal" disabled={!url} onPress={opening.mutate} />
        </View>
        {opening.isError && <FieldError message="No app on this phone opens calendar links. Copy it instead." />}
      </View>
    </ListSection>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.lg, padding: spacing.lg },
  introduction: { gap: spacing.xs },
  address: {
    minHeight: ADDRESS_MIN_HEIGHT,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  buttons: { gap: spacing.sm },
}));

import MutedIcon from '@material-symbols/svg-400/rounded/notifications_off.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Group } from '../../../entities/groups/groups';
import { BackHeader } from '../../components/BackHeader';
import { Icon } from '../../components/Icon';
import { MeetingButton } from '../../components/MeetingButton';
import { Text } from '../../components/Text';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { GroupIdentity } from './GroupIdentity';

type Props = {
  group: Group;
  muted: boolean;
  /** Fits the name and the meeting button into the top bar. */
  compact: boolean;
  menu: ReactNode;
};

export function GroupHeader({ group, muted, compact, menu }: Props) {
  const navigation = useNavigation();
  const meetingSource = { sourceType: 'group', sourceId: group.id } as const;
  const actions = (
    <>
      {muted && (
        <View accessible role="img" aria-label="Muted" style={styles.mutedMark}>
          <Icon source={MutedIcon} size={18} color="textSecondary" />
        </View>
      )}
      {compact && <MeetingButton compact {...meetingSource} />}
      {menu}
    </>
  );

  return (
    <>
      <BackHeader onBack={navigation.goBack} actions={actions}>
        {compact && (
          <Text
            role="heading"
            variant="bodyStrong"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.compactName}
          >
            {group.name}
          </Text>
        )}
      </BackHeader>
      {!compact && (
        <>
          <GroupIdentity group={group} />
          <MeetingButton {...meetingSource} style={styles.meetingButton} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compactName: { marginRight: spacing.sm },
  mutedMark: { paddingHorizontal: spacing.xs },
  meetingButton: { marginHorizontal: SCREEN_PADDING, marginTop: 14, marginBottom: 2 },
});

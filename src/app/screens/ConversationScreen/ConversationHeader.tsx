import SettingsIcon from '@material-symbols/svg-400/rounded/group.svg';
import MoreIcon from '@material-symbols/svg-400/rounded/more_horiz.svg';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Chat } from '../../../entities/chat/conversations';
import { ROLE_LABELS } from '../../../entities/roles';
import { formatCount } from '../../../entities/text';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { BackHeader } from '../../components/BackHeader';
import { ChatAvatar } from '../../components/chat/ChatAvatar';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useMuteAction } from '../../hooks/useMuteAction';
import { spacing } from '../../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';

type Props = { chat: Chat; onBack: () => void; onOpenSettings: () => void };

function formatSubtitle({ conversation, thread, isGroupChat, partner }: Chat): string {
  const description = isGroupChat
    ? formatCount(conversation.memberIds.length, 'person', 'people')
    : partner && ROLE_LABELS[partner.role];
  return [description, thread.muted && 'Muted'].filter(Boolean).join(' · ');
}

export function ConversationHeader({ chat, onBack, onOpenSettings }: Props) {
  const { thread, name, isGroupChat } = chat;
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const subtitle = formatSubtitle(chat);

  const muteAction = useMuteAction(thread, 'chat');
  const settingsAction: SheetAction = {
    label: 'Group chat settings',
    description: 'Rename, add people or leave',
    icon: SettingsIcon,
    onPress: onOpenSettings,
  };

  return (
    <>
      <BackHeader
        onBack={onBack}
        actions={<IconButton icon={MoreIcon} label="More" onPress={() => setIsMenuVisible(true)} />}
      >
        <View style={styles.identity}>
          <ChatAvatar chat={chat} size={36} />
          <View style={styles.texts}>
            <Text role="heading" variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {name}
            </Text>
            {!!subtitle && (
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {subtitle}
              </Text>
            )}
          </View>
        </View>
      </BackHeader>
      <Divider />
      <ActionSheet
        visible={isMenuVisible}
        actions={isGroupChat ? [settingsAction, muteAction] : [muteAction]}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  texts: { flex: 1 },
});

import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildGroupThread, type Group } from '../../../entities/groups/groups';
import { getGroupRights } from '../../../entities/groups/members';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { Screen } from '../../components/Screen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSnapshot } from '../../hooks/useSnapshot';
import { GroupHeader } from './GroupHeader';
import { GroupIdentity } from './GroupIdentity';
import { GroupMenu } from './GroupMenu';
import { MembersTab } from './MembersTab';
import { NextAppointmentRow } from './NextAppointmentRow';
import { PostsTab } from './PostsTab';

type Props = { group: Group };

/** In a lower window, the full header would leave too little room for the posts. */
const MIN_HEIGHT_FOR_FULL_HEADER = 700;

export function GroupDetail({ group }: Props) {
  const snapshot = useSnapshot();
  const thread = useMemo(() => buildGroupThread(snapshot, group), [snapshot, group]);
  const rights = getGroupRights(group, snapshot.account, snapshot.collections.people);
  const [tab, setTab] = useState<'posts' | 'members'>('posts');

  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isWriting = useKeyboardState(({ isVisible }) => isVisible) && tab === 'posts';
  const isCompact = isWriting || isLargeText || height < MIN_HEIGHT_FOR_FULL_HEADER;

  return (
    <Screen>
      <GroupHeader
        group={group}
        muted={thread.muted}
        compact={isCompact}
        menu={<GroupMenu group={group} thread={thread} rights={rights} />}
      />
      {!isWriting && (
        <UnderlineTabs
          options={[
            { value: 'posts', label: 'Posts' },
            { value: 'members', label: `Members ${group.memberIds.length}` },
          ]}
          value={tab}
          onChange={setTab}
        />
      )}
      <ConnectedOfflineBanner />
      {tab === 'posts' && !isWriting && <NextAppointmentRow groupId={group.id} now={snapshot.now} />}
      {tab === 'posts' ? (
        <PostsTab thread={thread} canDeleteAny={rights.canManage} />
      ) : (
        <MembersTab group={group} rights={rights} header={isCompact && <GroupIdentity group={group} />} />
      )}
    </Screen>
  );
}

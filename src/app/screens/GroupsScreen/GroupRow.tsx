import MeetingIcon from '@material-symbols/svg-400/rounded/videocam-fill.svg';

import { formatTimestamp } from '../../../entities/dates';
import { type Discussion, formatLatestPost, getLatestPostTime } from '../../../entities/groups/groups';
import { Avatar } from '../../components/Avatar';
import { ThreadSummaryRow } from '../../components/threads/ThreadSummaryRow';
import { useSession } from '../../contexts/SessionContext';
import { useCollection } from '../../hooks/useCache';
import { useRunningMeeting } from '../../hooks/useRunningMeeting';

type Props = { discussion: Discussion; now: number; onPress: () => void };

export function GroupRow({ discussion, now, onPress }: Props) {
  const { group, thread } = discussion;
  const { userId } = useSession();
  const people = useCollection('people');
  const meeting = useRunningMeeting(group.id);

  return (
    <ThreadSummaryRow
      thread={thread}
      name={group.name}
      avatar={<Avatar kind="group" id={group.id} name={group.name} size={50} />}
      time={formatTimestamp(getLatestPostTime(discussion), now)}
      summary={formatLatestPost(thread, people, userId)}
      highlight={meeting && { icon: MeetingIcon, label: 'Meeting in progress' }}
      onPress={onPress}
    />
  );
}

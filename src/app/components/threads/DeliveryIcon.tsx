import SentIcon from '@material-symbols/svg-400/rounded/check.svg';
import ReadIcon from '@material-symbols/svg-400/rounded/done_all.svg';
import FailedIcon from '@material-symbols/svg-400/rounded/error.svg';
import PendingIcon from '@material-symbols/svg-400/rounded/schedule.svg';

import type { DeliveryStatus } from '../../../entities/chat/readState';
import { Icon } from '../Icon';

type Props = { status: DeliveryStatus; size: number };

const ICONS = {
  failed: { source: FailedIcon, color: 'danger' },
  pending: { source: PendingIcon, color: 'textSecondary' },
  sent: { source: SentIcon, color: 'textSecondary' },
  readBySome: { source: ReadIcon, color: 'textSecondary' },
  readByAll: { source: ReadIcon, color: 'accent' },
} as const;

export function DeliveryIcon({ status, size }: Props) {
  return <Icon {...ICONS[status]} size={size} />;
}

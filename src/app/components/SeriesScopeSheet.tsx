import SingleIcon from '@material-symbols/svg-400/rounded/event.svg';
import FollowingIcon from '@material-symbols/svg-400/rounded/event_repeat.svg';

import type { SeriesScope } from '../../entities/appointments/appointment';
import { ActionSheet } from './ActionSheet';

type Props = {
  visible: boolean;
  title: string;
  /** Shown below "This and following", such as the number of occurrences. */
  followingDescription?: string;
  onSelect: (scope: SeriesScope) => void;
  onClose: () => void;
};

export const SERIES_SCOPE_OPTIONS = [
  { value: 'single', label: 'This appointment', icon: SingleIcon },
  { value: 'following', label: 'This and following', icon: FollowingIcon },
] as const;

export function SeriesScopeSheet({ followingDescription, onSelect, ...sheetProps }: Props) {
  const actions = SERIES_SCOPE_OPTIONS.map(({ value, label, icon }) => ({
    label,
    icon,
    description: value === 'following' ? followingDescription : undefined,
    onPress: () => onSelect(value),
  }));
  return <ActionSheet {...sheetProps} actions={actions} />;
}

import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

type Props = {
  /** What failed, such as "Could not load the users". */
  title: string;
  message?: string;
  onRetry: () => void;
  retrying?: boolean;
  inline?: boolean;
};

export function ErrorState({ onRetry, retrying, ...stateProps }: Props) {
  useAnnouncement(stateProps.title);
  return (
    <EmptyState
      {...stateProps}
      illustration="error"
      action={{ label: 'Try again', onPress: onRetry, submitting: retrying }}
    />
  );
}

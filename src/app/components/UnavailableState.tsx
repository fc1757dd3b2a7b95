import { EmptyState } from './EmptyState';

type Props = { reason: 'noAccess' | 'removed'; message?: string; onBack: () => void };

const CONTENT = {
  noAccess: { illustration: 'lock', title: 'No access', defaultMessage: 'Only its members can open this.' },
  removed: {
    illustration: 'search',
    title: 'This is no longer available',
    defaultMessage: 'It may have been removed.',
  },
} as const;

export function UnavailableState({ reason, message, onBack }: Props) {
  const { illustration, title, defaultMessage } = CONTENT[reason];
  return (
    <EmptyState
      illustration={illustration}
      title={title}
      message={message ?? defaultMessage}
      action={{ label: 'Go back', onPress: onBack }}
    />
  );
}

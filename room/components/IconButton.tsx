import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  label: string;
  variant?: 'plain' | 'control' | 'switched-off' | 'hang-up';
  disabled?: boolean;
  onClick(): void;
};

export function IconButton({ icon, label, variant = 'plain', disabled, onClick }: Props) {
  return (
    <button class={`icon-button ${variant}`} aria-label={label} disabled={disabled} onClick={onClick}>
      <Icon name={icon} />
    </button>
  );
}

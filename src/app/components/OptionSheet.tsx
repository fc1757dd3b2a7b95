import CheckIcon from '@material-symbols/svg-400/rounded/check.svg';

import { ActionSheet } from './ActionSheet';
import { Icon, type IconSource } from './Icon';

type Props<Value> = {
  visible: boolean;
  title: string;
  options: readonly { value: Value; label: string; description?: string; icon?: IconSource }[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

/** A single choice. It closes itself and then calls `onSelect`. */
export function OptionSheet<Value>({ options, value, onSelect, ...sheetProps }: Props<Value>) {
  return (
    <ActionSheet
      {...sheetProps}
      actions={options.map(({ value: optionValue, ...rowProps }) => ({
        ...rowProps,
        role: 'radio',
        'aria-checked': optionValue === value,
        trailing: optionValue === value && <Icon source={CheckIcon} color="accent" />,
        onPress: () => onSelect(optionValue),
      }))}
    />
  );
}

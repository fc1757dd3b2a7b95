import CheckedIcon from '@material-symbols/svg-400/rounded/check_circle-fill.svg';
import UncheckedIcon from '@material-symbols/svg-400/rounded/circle.svg';

import { Icon } from '../Icon';
import { PersonRow } from '../PersonRow';
import type { PickerOption } from './pickerOptions';

type Props = {
  option: PickerOption;
  /** Undefined in single-select mode, where the row is a plain button. */
  isSelected: boolean | undefined;
  onPress: () => void;
};

export function PickerRow({ option: { kind, id, name, photoUrl, description }, isSelected, onPress }: Props) {
  const isCheckbox = isSelected !== undefined;
  return (
    <PersonRow
      kind={kind}
      id={id}
      name={name}
      photoUrl={photoUrl}
      description={description}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={`${name}, ${description}`}
      trailing={
        isCheckbox && (
          <Icon source={isSelected ? CheckedIcon : UncheckedIcon} size={26} color={isSelected ? 'accent' : 'outline'} />
        )
      }
      onPress={onPress}
    />
  );
}

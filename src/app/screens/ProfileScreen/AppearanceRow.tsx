import ContrastIcon from '@material-symbols/svg-400/rounded/contrast.svg';
import DarkIcon from '@material-symbols/svg-400/rounded/dark_mode.svg';
import LightIcon from '@material-symbols/svg-400/rounded/light_mode.svg';
import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { usePreference } from '../../hooks/usePreference';

const OPTIONS = [
  { value: 'system', label: 'System', icon: ContrastIcon },
  { value: 'light', label: 'Light', icon: LightIcon },
  { value: 'dark', label: 'Dark', icon: DarkIcon },
] as const;

export function AppearanceRow() {
  const [appearance, setAppearance] = usePreference('appearance');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Appearance"
        icon={ContrastIcon}
        value={OPTIONS.find(({ value }) => value === appearance)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title="Appearance"
        options={OPTIONS}
        value={appearance}
        onSelect={setAppearance}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

import { useState } from 'react';
import { Keyboard } from 'react-native';

type OpenSheet<Name> = { name: Name | undefined; open: (name: Name) => void; close: () => void };

/** Tracks which of a section's sheets is open. Opening one hides the keyboard, which would cover it. */
export function useOpenSheet<Name extends string>(): OpenSheet<Name> {
  const [name, setName] = useState<Name>();
  return {
    name,
    open: (nextName) => {
      Keyboard.dismiss();
      setName(nextName);
    },
    close: () => setName(undefined),
  };
}

import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Preferences } from '../../repositories/preferences';
import { useRoot } from '../contexts/RootContext';

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { preferences } = useRoot();
  const preference = useStore(preferences.store, (values) => values[key]);
  const setPreference = useCallback(
    (value: Preferences[Key]) => void preferences.setValue(key, value),
    [preferences, key],
  );
  return [preference, setPreference];
}

import type { KeyValueStorage } from '../clients/storage';
import { loadPersistedRecord, type PersistedRecord } from './persistedRecord';
import { createStorageNamespace } from './storageNamespace';

/** Settings of this phone, which outlast a sign-out. */
export type Preferences = {
  appearance: 'system' | 'light' | 'dark';
  calendarView: 'month' | 'week';
  /** How far the request for the notification permission has got: the app's explanation, then the system prompt. */
  notificationPrompt: 'unseen' | 'postponed' | 'requested';
  /** Identifies this installation to the server. */
  pushToken: string | null;
};

export function loadPreferences(storage: KeyValueStorage): Promise<PersistedRecord<Preferences>> {
  return loadPersistedRecord<Preferences>(createStorageNamespace(storage, 'preferences/'), {
    appearance: 'system',
    calendarView: 'month',
    notificationPrompt: 'unseen',
    pushToken: null,
  });
}

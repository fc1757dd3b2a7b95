import CopyIcon from '@material-symbols/svg-400/rounded/content_copy.svg';
import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import { useState } from 'react';

import { formatPreview, type ThreadEntry } from '../../../entities/threads/entries';
import { useClients } from '../../contexts/RootContext';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { Text } from '../Text';
import { useToast } from '../Toast';

type Props = {
  /** Null hides the sheet. */
  entry: ThreadEntry | null;
  noun: 'message' | 'post';
  canDelete: boolean;
  /** Listed between Copy and Delete. */
  extraActions?: SheetAction[];
  onDelete: (entry: ThreadEntry) => Promise<void>;
  onClose: () => void;
};

/** The long-press actions of a message or a post, with the confirmation of its deletion. */
export function EntryActionSheet({ entry, noun, canDelete, extraActions = [], onDelete, onClose }: Props) {
  const { clipboard } = useClients();
  const showToast = useToast();
  const [entryToDelete, setEntryToDelete] = useState<ThreadEntry | null>(null);

  function copyText(text: string): void {
    clipboard.copyText(text);
    showToast('Copied');
  }

  function confirmDeletion(): void {
    if (entryToDelete) onDelete(entryToDelete).catch(() => showToast('Not deleted. Your phone may be out of storage.'));
    setEntryToDelete(null);
  }

  const actions = [
    ...(entry?.text ? [{ label: 'Copy text', icon: CopyIcon, onPress: () => copyText(entry.text) }] : []),
    ...extraActions,
    ...(canDelete
      ? [{ label: `Delete ${noun}`, icon: DeleteIcon, destructive: true, onPress: () => setEntryToDelete(entry) }]
      : []),
  ];

  return (
    <>
      <ActionSheet visible={entry !== null && actions.length > 0} actions={actions} onClose={onClose} />
      <ConfirmationSheet
        destructive
        visible={entryToDelete !== null}
        title={`Delete this ${noun}?`}
        message="It will be removed for everyone. This cannot be undone."
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onClose={() => setEntryToDelete(null)}
      >
        {entryToDelete && <Text numberOfLines={3}>“{formatPreview(entryToDelete)}”</Text>}
      </ConfirmationSheet>
    </>
  );
}

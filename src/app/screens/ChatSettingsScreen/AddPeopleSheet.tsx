import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Conversation } from '../../../entities/chat/conversations';
import { getErrorMessage } from '../../../entities/errorMessages';
import { formatCount } from '../../../entities/text';
import { addChatMembers } from '../../../usecases/chat/conversations';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { PersonPicker, toggleId } from '../../components/PersonPicker';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useChatCandidates } from '../../hooks/useChat';

type Props = { conversation: Conversation; visible: boolean; onClose: () => void };

export function AddPeopleSheet({ conversation, visible, onClose }: Props) {
  const session = useSession();
  const people = useChatCandidates(conversation.memberIds);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const addition = useMutation({
    mutationFn: () => addChatMembers(session, conversation.id, selectedIds),
    onSuccess: onClose,
  });

  function resetSheet(): void {
    setSelectedIds([]);
    addition.reset();
  }

  const footer = (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        People you add can read the earlier messages.
      </Text>
      <FieldError message={addition.isError ? getErrorMessage(addition.error) : undefined} />
      <Button
        label={selectedIds.length > 0 ? `Add ${formatCount(selectedIds.length, 'person', 'people')}` : 'Add'}
        disabled={selectedIds.length === 0}
        submitting={addition.isPending}
        onPress={() => addition.mutate()}
      />
    </>
  );

  return (
    <BottomSheet
      fullHeight
      visible={visible}
      title="Add people"
      footer={footer}
      onClose={onClose}
      onHidden={resetSheet}
    >
      <PersonPicker
        people={people}
        selectedIds={selectedIds}
        onPick={(id) => setSelectedIds(toggleId(selectedIds, id))}
      />
    </BottomSheet>
  );
}

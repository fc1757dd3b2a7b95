import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import CameraIcon from '@material-symbols/svg-400/rounded/photo_camera.svg';
import LibraryIcon from '@material-symbols/svg-400/rounded/photo_library.svg';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../entities/errorMessages';
import { ROLE_LABELS } from '../../../entities/roles';
import type { SheetAction } from '../../components/ActionSheet';
import { PickerError } from '../../components/AttachmentStrip/StripErrors';
import { Avatar } from '../../components/Avatar';
import { ListSection } from '../../components/ListSection';
import { NoticeBanner } from '../../components/NoticeBanner';
import { OnlineActionSheet } from '../../components/OnlineActionSheet';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePerson } from '../../hooks/usePerson';
import { spacing } from '../../styles/metrics';
import { usePhotoEditor } from './usePhotoEditor';

/** The whole card is the button that changes the photo. */
export function ProfileCard() {
  const { id, displayName, role } = useCurrentUser();
  const photoUrl = usePerson(id)?.photoUrl;
  const isLargeText = useIsLargeText();
  const editor = usePhotoEditor();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const actions: SheetAction[] = [
    { label: 'Choose from library', icon: LibraryIcon, onPress: () => editor.choosePhoto('library') },
    { label: 'Take a photo', icon: CameraIcon, onPress: () => editor.choosePhoto('camera') },
    ...(photoUrl ? [{ label: 'Remove photo', icon: DeleteIcon, destructive: true, onPress: editor.removePhoto }] : []),
  ];

  return (
    <>
      <ListSection>
        <Touchable
          aria-busy={editor.isSaving}
          disabled={editor.isSaving}
          onPress={() => setIsSheetOpen(true)}
          style={[styles.card, !isLargeText && styles.horizontal]}
        >
          <Avatar id={id} name={displayName} photoUrl={photoUrl} size={64} />
          <View style={styles.texts}>
            <Text variant="headline">{displayName}</Text>
            <Text variant="secondary" color="textSecondary">
              {ROLE_LABELS[role]}
            </Text>
            <View style={styles.action}>
              <Text variant="secondary" weight="semibold" color="accent">
                {photoUrl ? 'Change photo' : 'Add photo'}
              </Text>
              {editor.isSaving && <Spinner size={14} />}
            </View>
          </View>
        </Touchable>
      </ListSection>
      {editor.pickerErrorCode && <PickerError errorCode={editor.pickerErrorCode} onDismiss={editor.dismissError} />}
      {editor.saveError && (
        <NoticeBanner
          tone="danger"
          title="Your photo was not changed"
          message={getErrorMessage(editor.saveError)}
          actions={[
            { label: 'Try again', onPress: editor.retrySave },
            { label: 'Dismiss', onPress: editor.dismissError },
          ]}
        />
      )}
      <OnlineActionSheet
        visible={isSheetOpen}
        title="Your photo"
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: spacing.lg },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

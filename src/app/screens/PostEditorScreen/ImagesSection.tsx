import AddImageIcon from '@material-symbols/svg-400/rounded/add_photo_alternate.svg';
import { StyleSheet, View } from 'react-native';

import { MAX_POST_IMAGE_COUNT } from '../../../entities/news/postForm';
import { AttachmentStrip } from '../../components/AttachmentStrip';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import type { AttachmentPicker } from '../../hooks/useAttachmentPicker';
import { spacing } from '../../styles/metrics';

type Props = { picker: AttachmentPicker; hasCover: boolean };

export function ImagesSection({ picker, hasCover }: Props) {
  const imageCount = picker.attachments.length;
  return (
    <ListSection>
      <View>
        <ListRow
          icon={AddImageIcon}
          title="Add images"
          description={hasCover ? 'The first one is the cover' : 'A photo of the printed menu is enough'}
          value={imageCount > 0 ? `${imageCount} of ${MAX_POST_IMAGE_COUNT}` : undefined}
          hasChevron={false}
          disabled={picker.isFull}
          onPress={picker.open}
        />
        <AttachmentStrip picker={picker} style={styles.strip} />
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

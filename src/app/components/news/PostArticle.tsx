import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Attachment, getAspectRatio } from '../../../entities/images/attachments';
import { formatWeekDates, hasDayTexts } from '../../../entities/news/menus';
import { type Post, splitParagraphs } from '../../../entities/news/posts';
import { usePerson, usePersonName } from '../../hooks/usePerson';
import { radius, spacing } from '../../styles/metrics';
import { AttachmentImage } from '../AttachmentImage';
import { Avatar } from '../Avatar';
import { ImageViewer } from '../ImageViewer';
import { Text } from '../Text';
import { LinkedText } from '../threads/LinkedText';
import { Touchable } from '../Touchable';
import { MenuDayList } from './MenuDayList';

type Props = {
  post: Pick<Post, 'title' | 'body' | 'menuWeek' | 'menuDays' | 'authorId'>;
  images: readonly Attachment[];
  /** Shown below the author's name. */
  dateText: string;
};

const MIN_IMAGE_ASPECT_RATIO = 0.6;
const MAX_IMAGE_ASPECT_RATIO = 4;

/** A whole post, for the detail screen and the editor's preview. News leads with its cover, a menu with its dishes. */
export function PostArticle({ post, images, dateText }: Props) {
  const [openImageId, setOpenImageId] = useState<string | null>(null);
  const author = usePerson(post.authorId);
  const authorName = usePersonName(post.authorId);
  const coverCount = post.menuWeek ? 0 : 1;

  function renderImage(image: Attachment) {
    const aspectRatio = getAspectRatio(image, MIN_IMAGE_ASPECT_RATIO, MAX_IMAGE_ASPECT_RATIO);
    return (
      <Touchable
        key={image.id}
        aria-label={`Image ${images.indexOf(image) + 1} of ${images.length}`}
        onPress={() => setOpenImageId(image.id)}
        style={styles.imageButton}
      >
        <AttachmentImage image={image} fullSize style={{ aspectRatio }} />
      </Touchable>
    );
  }

  return (
    <View style={styles.article}>
      {images.slice(0, coverCount).map(renderImage)}
      <View style={styles.heading}>
        {post.menuWeek && (
          <Text variant="label" color="accent">
            Menu for {formatWeekDates(post.menuWeek)}
          </Text>
        )}
        <Text role="heading" variant="title" selectable>
          {post.title}
        </Text>
      </View>
      <View style={styles.author}>
        <Avatar id={post.authorId ?? ''} name={authorName} photoUrl={author?.photoUrl} size={36} />
        <View style={styles.authorTexts}>
          <Text variant="secondary" weight="semibold">
            {authorName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {dateText}
          </Text>
        </View>
      </View>
      {post.menuWeek && hasDayTexts(post) && <MenuDayList week={post.menuWeek} dayTexts={post.menuDays} />}
      {splitParagraphs(post.body).map((paragraph, index) => (
        <LinkedText key={index} text={paragraph} selectable />
      ))}
      {images.slice(coverCount).map(renderImage)}
      <ImageViewer images={images} imageId={openImageId} onClose={() => setOpenImageId(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.lg },
  heading: { gap: spacing.xs },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  authorTexts: { flex: 1 },
  imageButton: { borderRadius: radius.card },
});

import ImageIcon from '@material-symbols/svg-400/rounded/image.svg';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { type Attachment, isLocalImage } from '../../entities/images/attachments';
import { useSession } from '../contexts/SessionContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { createThemedStyles } from '../styles/theme';
import { Icon } from './Icon';

type Props = {
  image: Attachment;
  /** Loads the full image over its thumbnail. Lists leave this off. */
  fullSize?: boolean;
  /** Must give the size, so that nothing moves when the image arrives. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
};

function useImageUris(image: Attachment, fullSize: boolean): string[] {
  const { files } = useSession().clients.images;
  const { data: storedUri } = useQuery({
    queryKey: ['storedImageUri', image.id],
    queryFn: () => files.getStoredUri(image.id),
    enabled: isLocalImage(image),
    staleTime: Infinity,
  });
  if ('url' in image) return fullSize ? [image.thumbnailUrl, image.url] : [image.thumbnailUrl];
  return storedUri ? [storedUri] : [];
}

/** Fills its box with a stored or a local image. Decorative: the enclosing control carries the accessible label. */
export function AttachmentImage({ image, fullSize = false, style, children }: Props) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const uris = useImageUris(image, fullSize);
  const [loadedUris, setLoadedUris] = useState<string[]>([]);
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const isLoaded = uris.some((uri) => loadedUris.includes(uri));

  return (
    <View style={[styles.frame, style]}>
      {!isLoaded && <Icon source={ImageIcon} size={32} color="outline" />}
      {uris.map((uri) => (
        <Image
          // A failed image is mounted anew, and so loads again, when the connection changes.
          key={failedUris.includes(uri) ? `${uri} ${isOnline}` : uri}
          source={{ uri }}
          alt=""
          aria-hidden
          accessibilityIgnoresInvertColors
          onLoad={() => setLoadedUris(addUri(uri))}
          onError={() => setFailedUris(addUri(uri))}
          style={StyleSheet.absoluteFill}
        />
      ))}
      {children}
    </View>
  );
}

function addUri(uri: string): (uris: string[]) => string[] {
  return (uris) => (uris.includes(uri) ? uris : [...uris, uri]);
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.field },
}));

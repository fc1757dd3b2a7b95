import { type ComponentProps, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { splitLinks } from '../../../entities/threads/links';
import { useClients } from '../../contexts/RootContext';
import type { ColorName } from '../../styles/colors';
import { Text } from '../Text';
import { useToast } from '../Toast';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { text: string; linkColor?: ColorName };

/** A user's text, with its web and e-mail addresses as links. */
export function LinkedText({ text, linkColor = 'accent', ...textProps }: Props) {
  const { links } = useClients();
  const showToast = useToast();
  const segments = useMemo(() => splitLinks(text), [text]);

  function openLink(url: string): void {
    links.openUrl(url).catch(() => showToast('No app on this phone can open the link'));
  }

  return (
    <Text {...textProps}>
      {segments.map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            variant={textProps.variant}
            color={linkColor}
            onPress={() => openLink(url)}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});

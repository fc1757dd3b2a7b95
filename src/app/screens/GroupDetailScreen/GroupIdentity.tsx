import { StyleSheet, View } from 'react-native';

import type { Group } from '../../../entities/groups/groups';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';

type Props = { group: Group };

const MAX_TITLE_VARIANT_LENGTH = 24;

export function GroupIdentity({ group: { id, name, description } }: Props) {
  return (
    <View style={styles.identity}>
      <Avatar kind="group" id={id} name={name} size={56} />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={name.length > MAX_TITLE_VARIANT_LENGTH ? 'headline' : 'title'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {name}
        </Text>
        {!!description && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: SCREEN_PADDING },
  texts: { flex: 1, gap: 2 },
});

import type { ComponentProps } from 'react';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { PersonPicker } from '../../../components/PersonPicker';
import { Text } from '../../../components/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import type { InviteeOptions } from '../useInviteeOptions';

type Props = Pick<ComponentProps<typeof PersonPicker>, 'selectedIds' | 'onPick'> & {
  visible: boolean;
  options: InviteeOptions;
  inviteeCount: number;
  hasGroup: boolean;
  onClose: () => void;
};

export function InviteeSheet({ visible, options, inviteeCount, hasGroup, onClose, ...pickerProps }: Props) {
  const footer = (
    <>
      {hasGroup && (
        <Text variant="secondary" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          You can choose one group. Whoever joins it later is invited too.
        </Text>
      )}
      <Button label={inviteeCount > 0 ? `Done (${inviteeCount})` : 'Done'} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet fullHeight visible={visible} title="Invitees" footer={footer} onClose={onClose}>
      <PersonPicker {...options} {...pickerProps} />
    </BottomSheet>
  );
}

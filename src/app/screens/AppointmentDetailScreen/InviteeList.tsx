import CheckIcon from '@material-symbols/svg-400/rounded/check.svg';
import CloseIcon from '@material-symbols/svg-400/rounded/close.svg';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Appointment, InvitationResponse } from '../../../entities/appointments/appointment';
import { formatResponseTotals, listInvitees } from '../../../entities/appointments/invitees';
import { Button } from '../../components/Button';
import { Icon, type IconSource } from '../../components/Icon';
import { PersonRow } from '../../components/PersonRow';
import { Text } from '../../components/Text';
import { useCollection } from '../../hooks/useCache';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ColorName } from '../../styles/colors';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';

type Props = { entry: Appointment };

/** A class fits; a larger audience is drawn on request, so that the screen opens quickly. */
const INITIAL_ROW_COUNT = 30;

const RESPONSE_APPEARANCES: Record<InvitationResponse, { label: string; color: ColorName; icon?: IconSource }> = {
  accepted: { label: 'Accepted', color: 'success', icon: CheckIcon },
  declined: { label: 'Declined', color: 'danger', icon: CloseIcon },
  pending: { label: 'Pending', color: 'textSecondary' },
};

export function InviteeList({ entry }: Props) {
  const userId = useCurrentUser().id;
  const invitees = listInvitees(entry, useCollection('people'), userId);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownInvitees = isExpanded ? invitees : invitees.slice(0, INITIAL_ROW_COUNT);

  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="bodyStrong" style={styles.shrinking}>
          {entry.groupName ?? 'Invitees'}
        </Text>
        <Text variant="secondary" color="textSecondary" style={styles.shrinking}>
          {invitees.length > 0 ? formatResponseTotals(entry) : 'Nobody is invited'}
        </Text>
      </View>
      {shownInvitees.map(({ id, name, photoUrl, response }) => (
        <PersonRow
          key={id}
          compact
          id={id}
          name={name}
          photoUrl={photoUrl}
          nameSuffix={id === userId ? '(you)' : undefined}
          trailing={<ResponseLabel response={response} />}
        />
      ))}
      {shownInvitees.length < invitees.length && (
        <Button variant="text" label={`Show all ${invitees.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}

function ResponseLabel({ response }: { response: InvitationResponse }) {
  const { label, color, icon } = RESPONSE_APPEARANCES[response];
  return (
    <View style={styles.response}>
      {icon && <Icon source={icon} size={18} color={color} />}
      <Text variant="secondary" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: spacing.xs,
  },
  shrinking: { flexShrink: 1 },
  response: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});

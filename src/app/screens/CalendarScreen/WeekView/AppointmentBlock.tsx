import type { ViewStyle } from 'react-native';

import { isAttended, type CalendarEntry } from '../../../../entities/appointments/calendarEntries';
import { listStatusLabels } from '../../../../entities/appointments/statusLabels';
import { Touchable } from '../../../components/Touchable';
import { radius } from '../../../styles/metrics';
import { useTheme, type Theme } from '../../../styles/theme';
import { describeEntry } from '../describeEntry';
import { BlockLabel } from './BlockLabel';

type Props = {
  entry: CalendarEntry;
  nowMs: number;
  width: number;
  height: number;
  onOpen: (appointmentId: string) => void;
};

function getBlockColors(entry: CalendarEntry, isUnanswered: boolean, { colors, getSwatch }: Theme): ViewStyle {
  const { marker, fill } = getSwatch(entry.title);
  if (!isAttended(entry)) return { backgroundColor: colors.field };
  if (!isUnanswered) return { backgroundColor: fill };
  return { backgroundColor: colors.background, borderWidth: 1, borderStyle: 'dashed', borderColor: marker };
}

export function AppointmentBlock({ entry, nowMs, width, height, onOpen }: Props) {
  const theme = useTheme();
  const statusLabels = listStatusLabels(entry, nowMs);
  return (
    <Touchable
      aria-label={describeEntry(entry, nowMs)}
      onPress={() => onOpen(entry.id)}
      style={[{ height, borderRadius: radius.tag }, getBlockColors(entry, statusLabels.includes('Reply'), theme)]}
    >
      <BlockLabel entry={entry} statusLabel={statusLabels[0]} width={width} height={height} />
    </Touchable>
  );
}

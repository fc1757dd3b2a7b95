import LocationIcon from '@material-symbols/svg-400/rounded/location_on.svg';
import NotesIcon from '@material-symbols/svg-400/rounded/notes.svg';
import PersonIcon from '@material-symbols/svg-400/rounded/person.svg';
import ScheduleIcon from '@material-symbols/svg-400/rounded/schedule.svg';
import OnlineIcon from '@material-symbols/svg-400/rounded/videocam.svg';
import { useWindowDimensions, View } from 'react-native';

import { isOpen } from '../../../entities/appointments/appointment';
import { getEffectiveSeries, isAttended, type CalendarEntry } from '../../../entities/appointments/calendarEntries';
import {
  endsOnLaterDay,
  formatDatedPeriod,
  formatPeriod,
  formatPlace,
  formatSeries,
} from '../../../entities/appointments/formatting';
import { formatLongDate } from '../../../entities/dates';
import { LinkedText } from '../../components/threads/LinkedText';
import { usePersonName } from '../../hooks/usePerson';
import { FieldRow } from './FieldRow';
import { ReminderField } from './ReminderField';

type Props = { entry: CalendarEntry; entries: CalendarEntry[]; nowMs: number };

/** Below this window width at 100% text size, a line break after the date keeps the time range on one line. */
const MIN_SINGLE_LINE_WIDTH = 375;

export function Fields({ entry, entries, nowMs }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const hasSeparateTimeLine = width < MIN_SINGLE_LINE_WIDTH * fontScale && !endsOnLaterDay(entry);
  const organizerName = usePersonName(entry.organizerId);
  const place = formatPlace(entry);
  const series = getEffectiveSeries(entries, entry);
  return (
    <View>
      <FieldRow icon={ScheduleIcon} note={series ? formatSeries(series, nowMs) : undefined}>
        {hasSeparateTimeLine
          ? `${formatLongDate(entry.start, nowMs)},\n${formatPeriod(entry, nowMs)}`
          : formatDatedPeriod(entry, nowMs)}
      </FieldRow>
      {!!place && <FieldRow icon={entry.location ? LocationIcon : OnlineIcon}>{place}</FieldRow>}
      <ReminderField entry={entry} isEditable={isOpen(entry, nowMs) && isAttended(entry)} />
      <FieldRow icon={PersonIcon} note="Organiser">
        {organizerName}
      </FieldRow>
      {!!entry.description && (
        <FieldRow icon={NotesIcon}>
          <LinkedText text={entry.description} />
        </FieldRow>
      )}
    </View>
  );
}

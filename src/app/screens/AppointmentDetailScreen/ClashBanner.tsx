import { isAttended, listClashes, type CalendarEntry } from '../../../entities/appointments/calendarEntries';
import { formatPeriod } from '../../../entities/appointments/formatting';
import { NoticeBanner } from '../../components/NoticeBanner';
import { bannerStyle } from './bannerStyle';

type Props = { entry: CalendarEntry; entries: CalendarEntry[]; nowMs: number };

export function ClashBanner({ entry, entries, nowMs }: Props) {
  const clashes = isAttended(entry) ? listClashes(entries, entry) : [];
  if (clashes.length === 0) return null;

  return (
    <NoticeBanner
      tone="warning"
      title={
        clashes.length === 1 ? 'Clashes with another appointment' : `Clashes with ${clashes.length} other appointments`
      }
      message={clashes.map((clash) => `${clash.title}, ${formatPeriod(clash, nowMs)}`).join('\n')}
      style={bannerStyle}
    />
  );
}

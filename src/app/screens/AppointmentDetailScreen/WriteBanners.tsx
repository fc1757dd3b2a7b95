import ScheduleIcon from '@material-symbols/svg-400/rounded/schedule.svg';

import type { CalendarEntry } from '../../../entities/appointments/calendarEntries';
import { getThreadKey } from '../../../entities/appointments/writes';
import { FailedAppointmentWrite } from '../../components/FailedAppointmentWrite';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useAppointmentWrites } from '../../hooks/useAppointments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { bannerStyle } from './bannerStyle';

type Props = { entry: CalendarEntry };

/** Shows the refused writes of the whole series, because they hold back this appointment's writes too. */
export function WriteBanners({ entry }: Props) {
  const isOnline = useIsOnline();
  const failedWrites = useAppointmentWrites().filter(
    ({ status, threadKey }) => status === 'failed' && threadKey === getThreadKey(entry),
  );
  return (
    <>
      {failedWrites.map((write) => (
        <FailedAppointmentWrite key={write.writeId} write={write} style={bannerStyle} />
      ))}
      {entry.writeStatus === 'pending' && !isOnline && (
        <NoticeBanner
          tone="neutral"
          icon={ScheduleIcon}
          message="Saved on this phone. Others will see it once you are back online."
          style={bannerStyle}
        />
      )}
    </>
  );
}

import CancelledIcon from '@material-symbols/svg-400/rounded/event_busy.svg';
import HistoryIcon from '@material-symbols/svg-400/rounded/history.svg';
import { useState } from 'react';

import type { CalendarEntry } from '../../../entities/appointments/calendarEntries';
import { findLatestMove, isCancellation, listFieldChanges } from '../../../entities/appointments/history';
import { formatDayAndTime } from '../../../entities/dates';
import { NoticeBanner } from '../../components/NoticeBanner';
import { bannerStyle } from './bannerStyle';
import { FieldChangeText } from './FieldChangeText';
import { HistorySheet } from './HistorySheet';

type Props = { entry: CalendarEntry; nowMs: number };

/** Reports the cancellation, otherwise the latest move, otherwise the latest edit, and opens the history. */
export function ChangeBanner({ entry, nowMs }: Props) {
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const latestEntry = entry.history.at(-1);
  if (!latestEntry) return null;

  const cancellation = entry.history.find(isCancellation);
  const move = findLatestMove(entry, nowMs);
  const when = formatDayAndTime((cancellation ?? move ?? latestEntry).changedAt, nowMs);
  const bannerProps = {
    trailingAction: { label: 'History', onPress: () => setIsHistoryOpen(true) },
    style: bannerStyle,
  };

  return (
    <>
      {cancellation && (
        <NoticeBanner
          {...bannerProps}
          tone="danger"
          icon={CancelledIcon}
          title={`Cancelled ${when}`}
          message={entry.cancellationReason ?? undefined}
        />
      )}
      {!cancellation && move && (
        <NoticeBanner {...bannerProps} tone="warning" icon={HistoryIcon} title={`Changed ${when}`}>
          {listFieldChanges(move, nowMs).map((change) => (
            <FieldChangeText key={change.field} change={change} color="warning" />
          ))}
        </NoticeBanner>
      )}
      {!cancellation && !move && (
        <NoticeBanner {...bannerProps} tone="neutral" icon={HistoryIcon} title={`Edited ${when}`} />
      )}
      <HistorySheet visible={isHistoryOpen} entry={entry} nowMs={nowMs} onClose={() => setIsHistoryOpen(false)} />
    </>
  );
}

import CheckIcon from '@material-symbols/svg-400/rounded/check.svg';
import CloseIcon from '@material-symbols/svg-400/rounded/close.svg';
import { useWindowDimensions } from 'react-native';

import { isInScope } from '../../../entities/appointments/appointment';
import { listClashes, type CalendarEntry } from '../../../entities/appointments/calendarEntries';
import { formatCount } from '../../../entities/text';
import { Button } from '../../components/Button';
import { SeriesScopeSheet } from '../../components/SeriesScopeSheet';
import { ActionBar, actionStyle } from './ActionBar';
import { useScopedWrite } from './useScopedWrite';

type Props = { entry: CalendarEntry; entries: CalendarEntry[] };

const MIN_BUTTON_WIDTH = 130;

/** "12 appointments", followed by the number that clash when the user is about to accept them. */
function describeFollowing(entry: CalendarEntry, entries: CalendarEntry[], isAccepting: boolean): string {
  const occurrences = entries.filter((other) => isInScope(other, entry, 'following'));
  const clashCount = isAccepting
    ? occurrences.filter((occurrence) => listClashes(entries, occurrence).length > 0).length
    : 0;
  const total = formatCount(occurrences.length, 'appointment');
  return clashCount > 0 ? `${total}, ${clashCount} with a clash` : total;
}

export function ResponseActions({ entry, entries }: Props) {
  const { unscopedAction, requestWrite, scopeSheetProps } = useScopedWrite(entry);
  const isAccepting = unscopedAction?.kind === 'respondToAppointment' && unscopedAction.response === 'accepted';
  const equalWidthStyle = [actionStyle, { flexBasis: MIN_BUTTON_WIDTH * useWindowDimensions().fontScale }];
  const hasAccepted = entry.ownResponse === 'accepted';
  const hasDeclined = entry.ownResponse === 'declined';

  return (
    <ActionBar>
      <Button
        variant="neutral"
        label={hasDeclined ? 'Declined' : 'Decline'}
        icon={hasDeclined ? CloseIcon : undefined}
        onPress={() => requestWrite({ kind: 'respondToAppointment', response: 'declined' })}
        style={equalWidthStyle}
      />
      <Button
        variant={hasAccepted ? 'tonal' : 'filled'}
        label={hasAccepted ? 'Accepted' : 'Accept'}
        icon={hasAccepted ? CheckIcon : undefined}
        onPress={() => requestWrite({ kind: 'respondToAppointment', response: 'accepted' })}
        style={equalWidthStyle}
      />
      <SeriesScopeSheet
        {...scopeSheetProps}
        title={isAccepting ? 'Accept' : 'Decline'}
        followingDescription={scopeSheetProps.visible ? describeFollowing(entry, entries, isAccepting) : undefined}
      />
    </ActionBar>
  );
}

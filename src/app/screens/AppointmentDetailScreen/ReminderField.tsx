import BellIcon from '@material-symbols/svg-400/rounded/notifications.svg';
import BellOffIcon from '@material-symbols/svg-400/rounded/notifications_off.svg';
import { useState } from 'react';

import { isAttended, type CalendarEntry } from '../../../entities/appointments/calendarEntries';
import { formatReminder } from '../../../entities/appointments/formatting';
import { getOwnReminderMinutes, REMINDER_PRESETS } from '../../../entities/appointments/reminderOffset';
import { OptionSheet } from '../../components/OptionSheet';
import { SeriesScopeSheet } from '../../components/SeriesScopeSheet';
import { useSnapshot } from '../../hooks/useSnapshot';
import { FieldRow } from './FieldRow';
import { useScopedWrite } from './useScopedWrite';

type Props = { entry: CalendarEntry; isEditable: boolean };

/** An invitee chooses their own offset here. The organiser's is the default and is set in the editor. */
export function ReminderField({ entry, isEditable }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { requestWrite, scopeSheetProps } = useScopedWrite(entry);
  const { collections, writes } = useSnapshot();
  const ownMinutes = getOwnReminderMinutes(entry, collections, writes);
  if (!isAttended(entry)) return <FieldRow icon={BellOffIcon}>No reminder</FieldRow>;

  const reminder = formatReminder(ownMinutes ?? entry.reminderMinutes);
  const options = [
    { value: null, label: formatReminder(entry.reminderMinutes), description: 'Set by the organiser' },
    ...REMINDER_PRESETS.filter((minutes) => minutes !== entry.reminderMinutes || minutes === ownMinutes).map(
      (minutes) => ({
        value: minutes,
        label: formatReminder(minutes),
      }),
    ),
  ];
  const action = { label: `Reminder, ${reminder}`, onPress: () => setIsSheetOpen(true) };

  return (
    <>
      <FieldRow
        icon={BellIcon}
        note={ownMinutes === null ? undefined : 'Your own reminder'}
        action={isEditable && entry.ownResponse ? action : undefined}
      >
        {reminder}
      </FieldRow>
      <OptionSheet
        visible={isSheetOpen}
        title="Remind me"
        options={options}
        value={ownMinutes}
        onSelect={(reminderMinutes) => requestWrite({ kind: 'setOwnReminder', reminderMinutes })}
        onClose={() => setIsSheetOpen(false)}
      />
      <SeriesScopeSheet {...scopeSheetProps} title="Change the reminder for" />
    </>
  );
}

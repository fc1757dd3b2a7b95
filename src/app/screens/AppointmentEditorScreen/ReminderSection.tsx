import ReminderIcon from '@material-symbols/svg-400/rounded/notifications.svg';

import { formatReminder } from '../../../entities/appointments/formatting';
import { REMINDER_PRESETS } from '../../../entities/appointments/reminderOffset';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { OptionSheet } from '../../components/OptionSheet';
import { CustomReminderSheet } from './pickers/CustomReminderSheet';
import type { SectionProps } from './sectionProps';
import { useOpenSheet } from './useOpenSheet';

const OPTIONS: { value: number | 'custom'; label: string }[] = [
  ...REMINDER_PRESETS.map((minutes) => ({ value: minutes, label: formatReminder(minutes) })),
  { value: 'custom', label: 'Another time' },
];

export function ReminderSection({ values: { reminderMinutes }, onChange }: SectionProps) {
  const sheet = useOpenSheet<'presets' | 'custom'>();
  return (
    <>
      <ListSection>
        <ListRow
          icon={ReminderIcon}
          title="Reminder"
          value={formatReminder(reminderMinutes)}
          onPress={() => sheet.open('presets')}
        />
      </ListSection>
      <OptionSheet<number | 'custom'>
        visible={sheet.name === 'presets'}
        title="Reminder"
        options={OPTIONS}
        value={REMINDER_PRESETS.includes(reminderMinutes) ? reminderMinutes : 'custom'}
        onSelect={(value) => (value === 'custom' ? sheet.open('custom') : onChange({ reminderMinutes: value }))}
        onClose={sheet.close}
      />
      <CustomReminderSheet
        visible={sheet.name === 'custom'}
        onSelect={(minutes) => onChange({ reminderMinutes: minutes })}
        onClose={sheet.close}
      />
    </>
  );
}

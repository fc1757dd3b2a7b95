import Joi from 'joi';

import { reminderMinutesSchema } from '../../../../entities/appointmentEditor/schema';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useForm } from '../../../hooks/useForm';

type Props = { visible: boolean; onSelect: (reminderMinutes: number) => void; onClose: () => void };

const schema = Joi.object({ minutes: reminderMinutesSchema });

export function CustomReminderSheet({ visible, onSelect, onClose }: Props) {
  const form = useForm({
    initialValues: { minutes: '' },
    schema,
    onSubmit: async ({ minutes }) => {
      onSelect(Number(minutes));
      onClose();
    },
  });

  return (
    <BottomSheet
      visible={visible}
      title="Reminder"
      footer={<Button label="Done" onPress={form.submit} />}
      onClose={onClose}
    >
      <TextField
        {...form.getFieldProps('minutes')}
        autoFocus
        label="Minutes before the start"
        hint="Up to 1440, which is one day."
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
    </BottomSheet>
  );
}

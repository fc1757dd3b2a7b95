import { ScrollView, StyleSheet } from 'react-native';

import { FailedAppointmentWrite } from '../../components/FailedAppointmentWrite';
import { useAppointmentWrites } from '../../hooks/useAppointments';
import { spacing } from '../../styles/metrics';

/** Lists every refused write, including those whose appointment is on another day or no longer exists. */
export function FailedWrites() {
  const failedWrites = useAppointmentWrites().filter(({ status }) => status === 'failed');
  if (failedWrites.length === 0) return null;

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.list} contentContainerStyle={styles.content}>
      {failedWrites.map((write) => (
        <FailedAppointmentWrite key={write.writeId} write={write} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: '35%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

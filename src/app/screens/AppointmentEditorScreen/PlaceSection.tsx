import LocationIcon from '@material-symbols/svg-400/rounded/location_on.svg';
import OnlineIcon from '@material-symbols/svg-400/rounded/videocam.svg';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { listLocationSuggestions, listRecentLocations } from '../../../entities/appointmentEditor/locations';
import { MAX_LOCATION_LENGTH } from '../../../entities/appointmentEditor/schema';
import { Chip } from '../../components/Chip';
import { ListSection } from '../../components/ListSection';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useSession } from '../../contexts/SessionContext';
import { useAppointments } from '../../hooks/useAppointments';
import { spacing } from '../../styles/metrics';
import type { SectionProps } from './sectionProps';

export function PlaceSection({ values, errors, onChange }: SectionProps) {
  const { userId } = useSession();
  const appointments = useAppointments();
  const recentLocations = useMemo(() => listRecentLocations(appointments.values(), userId), [appointments, userId]);
  const suggestions = listLocationSuggestions(recentLocations, values.location);

  return (
    <ListSection>
      <View>
        <TextField
          variant="row"
          icon={LocationIcon}
          label="Location"
          value={values.location}
          error={errors.location}
          maxLength={MAX_LOCATION_LENGTH}
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={(location) => onChange({ location })}
        />
        {suggestions.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.suggestions}
          >
            {suggestions.map((location) => (
              <Chip
                key={location}
                label={location}
                accessibilityLabel={`Use ${location}`}
                onPress={() => onChange({ location })}
              />
            ))}
          </ScrollView>
        )}
      </View>
      <SwitchRow
        icon={OnlineIcon}
        title="Online"
        value={values.online}
        onValueChange={(online) => onChange({ online })}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

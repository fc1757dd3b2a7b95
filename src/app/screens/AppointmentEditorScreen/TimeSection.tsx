import RepeatIcon from '@material-symbols/svg-400/rounded/repeat.svg';
import { StyleSheet, View } from 'react-native';

import { moveStart } from '../../../entities/appointmentEditor/values';
import type { Appointment, Series } from '../../../entities/appointments/appointment';
import { formatSeries } from '../../../entities/appointments/formatting';
import { formatDuration, MINUTE_MS, MINUTES_PER_DAY } from '../../../entities/dates';
import { formatCount } from '../../../entities/text';
import { FieldError } from '../../components/FieldError';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles/metrics';
import { InstantRow } from './InstantRow';
import { getIntervalLabel, RepeatSheet } from './pickers/RepeatSheet';
import type { SectionProps } from './sectionProps';
import { useOpenSheet } from './useOpenSheet';

type Props = SectionProps & { original: Appointment | undefined };

function describeDuration(durationMs: number): string {
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
  const remainder = minuteCount % MINUTES_PER_DAY;
  const parts = [dayCount > 0 && formatCount(dayCount, 'day'), remainder > 0 && formatDuration(remainder)];
  return `Lasts ${parts.filter(Boolean).join(' ')}`;
}

export function TimeSection({ values, errors, original, onChange }: Props) {
  const now = useNow();
  const sheet = useOpenSheet<'repeat'>();
  const { start, end, series } = values;
  const describeSeries = (rule: Series | null) => (rule?.weekdays.length ? formatSeries(rule, now) : undefined);

  return (
    <>
      <ListSection>
        <InstantRow label="Start" instant={start} onChange={(instant) => onChange(moveStart(values, instant))} />
        <View>
          <InstantRow
            label="End"
            instant={end}
            invalid={!!errors.end}
            timeHint={errors.end ?? describeDuration(end - start)}
            onChange={(instant) => onChange({ end: instant })}
          />
          <FieldError message={errors.end} style={styles.error} />
        </View>
        {original?.series && (
          <ListRow icon={RepeatIcon} title="Repeats" description={describeSeries(original.series)} />
        )}
        {!original && (
          <View>
            <ListRow
              icon={RepeatIcon}
              title="Repeat"
              value={getIntervalLabel(series)}
              description={describeSeries(series)}
              onPress={() => sheet.open('repeat')}
            />
            <FieldError message={errors.series} style={styles.error} />
          </View>
        )}
      </ListSection>
      <RepeatSheet
        visible={sheet.name === 'repeat'}
        start={start}
        series={series}
        error={errors.series}
        onChange={(changedSeries) => onChange({ series: changedSeries })}
        onClose={sheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

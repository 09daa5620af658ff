import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { FieldGroup } from '../../components/FieldGroup';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useServices } from '../../native/services';
import { spacing } from '../../theme';
import { parseHours, type AutoReplyErrors, type AutoReplyForm } from '../autoReplyForm';
import { describeHours, formatWeekday, WEEKDAYS } from '../businessHours';
import { formatCity } from '../timeZones';
import { TimeZoneSheet } from './TimeZoneSheet';

const TIME_FIELDS = ['from', 'to'] as const;

interface HoursFieldsProps {
  form: AutoReplyForm;
  errors: AutoReplyErrors;
  onChange: (changes: Partial<AutoReplyForm>) => void;
}

export function HoursFields({ form, errors, onChange }: HoursFieldsProps) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const timeZoneSheet = useSheet();
  const hours = parseHours(form);

  function toggleDay(toggledDay: number): void {
    onChange({ days: WEEKDAYS.filter(day => form.days.includes(day) !== (day === toggledDay)) });
  }

  return (
    <>
      <FieldGroup label={t('settings.hours.days')}>
        <View style={styles.days}>
          {WEEKDAYS.map(day => (
            <Chip
              accessibilityLabel={formatWeekday(day)}
              isChecked={form.days.includes(day)}
              key={day}
              label={formatWeekday(day).charAt(0)}
              onPress={() => toggleDay(day)}
            />
          ))}
        </View>
      </FieldGroup>
      <View style={styles.hours}>
        <View style={styles.times}>
          {TIME_FIELDS.map(field => (
            <View key={field} style={styles.time}>
              <TextField
                autoCapitalize="none"
                autoCorrect={false}
                error={errors[field]}
                keyboardType="numbers-and-punctuation"
                label={t(`settings.hours.${field}`)}
                onChangeText={text => onChange({ [field]: text })}
                selectTextOnFocus
                value={form[field]}
              />
            </View>
          ))}
        </View>
        {hours && (
          <Text color="textMuted" variant="caption">
            {describeHours(hours, locale)}
          </Text>
        )}
      </View>
      <ListGroup>
        <ListRow
          hasChevron
          icon={Globe}
          onPress={timeZoneSheet.open}
          title={t('settings.hours.timeZone')}
          value={formatCity(form.tz)}
        />
      </ListGroup>
      <TimeZoneSheet
        controller={timeZoneSheet}
        onSelect={tz => onChange({ tz })}
        selectedName={form.tz}
      />
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  hours: { gap: spacing.sm },
  times: { flexDirection: 'row', gap: spacing.md },
  time: { flex: 1 },
});

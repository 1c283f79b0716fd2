// The system's date and time picker: a wheel on iOS, two dialogs on Android.
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import type { DateTimePickerProps } from '../types';

const FIELD_FORMATS = {
  date: { weekday: 'short', day: 'numeric', month: 'short' },
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

function AndroidField({
  field,
  value,
  onChange,
  timeZone,
  locale,
  minimumDate,
  colors,
  labels,
}: DateTimePickerProps & { field: 'date' | 'time' }): ReactElement {
  const text = new Intl.DateTimeFormat(locale, {
    ...FIELD_FORMATS[field],
    timeZone,
  }).format(value);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: field,
      value,
      minimumDate,
      timeZoneName: timeZone,
      is24Hour: true,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={labels[field]}
      accessibilityValue={{ text }}
      onPress={openDialog}
      style={({ pressed }) => [
        styles.field,
        { backgroundColor: colors.fieldBackground },
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.fieldText, { color: colors.text }]}>{text}</Text>
    </Pressable>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  if (Platform.OS === 'android') {
    return (
      <View style={styles.row}>
        {props.mode !== 'time' && <AndroidField {...props} field="date" />}
        <AndroidField {...props} field="time" />
      </View>
    );
  }
  return (
    <DateTimePicker
      mode={props.mode === 'time' ? 'time' : 'datetime'}
      display="spinner"
      value={props.value}
      minimumDate={props.minimumDate}
      timeZoneName={props.timeZone}
      // The wheel takes its clock format from the locale, and both of these use 24 hours.
      locale={props.locale.startsWith('de') ? 'de-AT' : 'en-GB'}
      themeVariant={props.colorScheme}
      onValueChange={(_event, date) => props.onChange(date)}
      style={styles.wheel}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  field: {
    flexGrow: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: 12,
  },
  fieldText: { fontSize: 17, fontWeight: '600', fontVariant: ['tabular-nums'] },
  pressed: { opacity: 0.6 },
  wheel: { alignSelf: 'center' },
});

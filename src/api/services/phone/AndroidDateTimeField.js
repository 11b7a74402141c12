import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { StyleSheet, ToastAndroid, View } from 'react-native';
import { formatClock, formatDate, formatWeekday } from '../../../../rules/timeText.js';

const styles = StyleSheet.create({
  field: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  part: { flexGrow: 1 },
});

/** Android has one dialog for dates and one for times, so each gets one of the app's `Button`s. */
export function AndroidDateTimeField({ value, onChange, maximum, label, Button }) {
  const day = `${formatWeekday(value)}, ${formatDate(value, maximum)}`;
  const parts = [
    // Last night's entry, moved to today, would otherwise lie in the future.
    { mode: 'date', icon: 'calendar-outline', title: day, latest: maximum },
    { mode: 'time', icon: 'time-outline', title: formatClock(value), latest: Infinity },
  ];

  const open = ({ mode, latest }) =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      maximumDate: new Date(maximum),
      onValueChange: (_event, date) => onChange(Math.min(date.getTime(), latest)),
      onError: () => ToastAndroid.show(`Couldn’t open the ${mode} picker. Try again.`, ToastAndroid.LONG),
    });

  return (
    <View style={styles.field}>
      {parts.map((part) => (
        <Button
          key={part.mode}
          variant="soft"
          icon={part.icon}
          title={part.title}
          label={`${label}, ${part.title}`}
          onPress={() => open(part)}
          style={styles.part}
        />
      ))}
    </View>
  );
}

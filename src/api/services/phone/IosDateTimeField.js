import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  field: { minHeight: 44, alignItems: 'flex-start', justifyContent: 'center' },
});

/** The system's own pair of buttons, which open a calendar and a clock. */
export function IosDateTimeField({ value, onChange, maximum, label, colors }) {
  return (
    <View style={styles.field}>
      <DateTimePicker
        mode="datetime"
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.accent}
        value={new Date(value)}
        maximumDate={new Date(maximum)}
        onValueChange={(_event, date) => onChange(date.getTime())}
      />
    </View>
  );
}

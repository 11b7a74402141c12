import { StyleSheet, View } from 'react-native';
import { formatWeather } from '../../../rules/reports/weather.js';
import { Icon } from '../ui/Icon.js';
import { Link } from '../ui/Link.js';
import { Text } from '../ui/Text.js';

const ICONS = [
  [/thunder/, 'thunderstorm-outline'],
  [/snow/, 'snow-outline'],
  [/rain|drizzle|showers/, 'rainy-outline'],
  [/partly/, 'partly-sunny-outline'],
  [/clear/, 'sunny-outline'],
];

const iconFor = (condition = '') => ICONS.find(([words]) => words.test(condition))?.[1] ?? 'cloud-outline';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
});

export const WeatherCredit = () => <Link url="https://open-meteo.com/">Open-Meteo</Link>;

/** The weather with its credit. `placeholder` is said in place of "Weather unavailable". */
export function WeatherLine({ weather, units, placeholder, style }) {
  return (
    <View testID="weather-line" style={[styles.line, style]}>
      <Icon name={iconFor(weather?.condition)} color={weather ? 'ink' : 'muted'} />
      <Text variant="caption" color={weather ? 'ink' : 'muted'} style={styles.words}>
        {placeholder ?? formatWeather(weather, units)}
      </Text>
      {weather && <WeatherCredit />}
    </View>
  );
}

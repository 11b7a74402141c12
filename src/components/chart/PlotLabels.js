import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../ui/Text.js';

/** Past this, axis text would leave no room for the chart. */
export const LARGEST_TEXT = 1.4;

const styles = StyleSheet.create({ label: { position: 'absolute' } });

function Label({ color = 'muted', children, ...place }) {
  return (
    <Text variant="tiny" color={color} maxFontSizeMultiplier={LARGEST_TEXT} style={[styles.label, place]}>
      {children}
    </Text>
  );
}

export const PlotLabels = memo(function PlotLabels({ layout, width }) {
  const { plot, text, valueTicks, timeTicks, stages, forecast } = layout;
  const centeredOn = (x) => ({ left: plot.left + x - text.date / 2, width: text.date, textAlign: 'center' });
  return (
    <>
      {valueTicks.map(({ label, y }) => (
        <Label key={label} right={width - plot.left + 6} top={plot.top + y - text.line / 2}>
          {label}
        </Label>
      ))}
      {timeTicks.map(({ t, label, x }) => (
        <Label key={t} {...centeredOn(x)} bottom={0}>
          {label}
        </Label>
      ))}
      {stages
        .filter(({ named }) => named)
        .map(({ name, y }) => (
          <Label key={name} color="notice" left={plot.left + 4} top={plot.top + y - text.line}>
            {name}
          </Label>
        ))}
      {forecast && (
        <Label {...centeredOn(forecast.nowX)} top={0}>
          now
        </Label>
      )}
    </>
  );
});

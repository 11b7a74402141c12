import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../ui/Text.js';

/** Past this, axis text would leave no room for the chart. */
export const LARGEST_TEXT = 1.4;

const LABEL_LOOKS = {
  peak: { color: 'ink', textAlign: 'center' },
  zone: { color: 'danger', paddingLeft: 4 },
};

const styles = StyleSheet.create({ label: { position: 'absolute' } });

function Label({ color = 'muted', children, ...place }) {
  return (
    <Text variant="tiny" color={color} maxFontSizeMultiplier={LARGEST_TEXT} style={[styles.label, place]}>
      {children}
    </Text>
  );
}

export const AxisLabels = memo(function AxisLabels({ layout, width }) {
  const { plot, text, valueTicks, timeTicks } = layout;
  return (
    <>
      {valueTicks.map(({ label, y }) => (
        <Label key={label} right={width - plot.left + 6} top={plot.top + y - text.line / 2}>
          {label}
        </Label>
      ))}
      {timeTicks.map(({ label, x }) => (
        <Label key={x} left={plot.left + x - text.date / 2} width={text.date} textAlign="center" bottom={0}>
          {label}
        </Label>
      ))}
    </>
  );
});

/** The words at a layout's peaks and flood zones. */
export function PlotLabels({ layout: { plot, labels } }) {
  return labels.map(({ words, kind, left, top, width }) => (
    <Label key={words} {...LABEL_LOOKS[kind]} left={plot.left + left} top={plot.top + top} minWidth={width}>
      {words}
    </Label>
  ));
}

import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { latestOf } from '../../../rules/gauges/latest.js';
import { formatMeasure, MEASURES } from '../../../rules/units.js';
import { Button } from '../ui/Button.js';
import { confirmSheet } from '../ui/Confirm.js';
import { Notice } from '../ui/Notice.js';
import { Segmented } from '../ui/Segmented.js';
import { ModalSheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { TextField } from '../ui/TextField.js';
import { paramOptions } from './ChartControls.js';
import { useRangeForm } from './useRangeForm.js';

const PARAMS = ['flow', 'height'];
const ENDS = { low: 'Low', high: 'High' };
// A gage height can be below zero, and the iOS number pad has no minus.
const KEYPADS = {
  flow: 'decimal-pad',
  height: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }),
};

const DISCARD = {
  title: 'Discard your changes?',
  message: 'The range that you typed hasn’t been saved.',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep editing',
};

const styles = StyleSheet.create({ ends: { flexDirection: 'row', gap: 10 }, end: { flex: 1 } });

export const ParamChoice = (props) => (
  <Segmented label="Measured by" options={paramOptions(PARAMS)} {...props} />
);

/** A field for one flow or height. */
export function MeasureField({ label, param, units, ...props }) {
  return (
    <TextField
      label={`${label} (${MEASURES[param].unit(units)})`}
      keyboardType={KEYPADS[param]}
      autoCorrect={false}
      maxLength={24}
      {...props}
    />
  );
}

/** The controls of a `useRangeForm`. */
export function RangeFields({
  rangeForm: { form, errors, choose, type },
  gauge,
  units,
  firstRef,
  autoFocus,
  onSubmit,
}) {
  const latest = latestOf(gauge, form.param);
  return (
    <>
      <ParamChoice value={form.param} onChange={choose} />
      <View style={styles.ends}>
        {Object.entries(ENDS).map(([end, label]) => (
          <MeasureField
            key={end}
            autoFocus={autoFocus && end === 'low'}
            ref={end === 'low' ? firstRef : null}
            label={label}
            param={form.param}
            units={units}
            value={form[end]}
            error={errors[end]}
            onChangeText={(text) => type(end, text)}
            onSubmitEditing={onSubmit}
            style={styles.end}
          />
        ))}
      </View>
      <Text variant="caption" color={latest ? 'muted' : 'notice'}>
        {latest
          ? `The latest reading is ${formatMeasure(form.param, latest.value, units)}.`
          : `This gauge has no ${form.param} reading to compare with.`}
      </Text>
    </>
  );
}

/** `onSave(range | null)` resolves with whether it was saved. */
export function RangeSheet({ gauge, range, units, onSave, onClose }) {
  const rangeForm = useRangeForm({ gauge, range, units });
  const { isChanged, read } = rangeForm;
  const [saveFailed, setSaveFailed] = useState(false);
  const [leaving, setLeaving] = useState(false);

  async function save(newRange) {
    if (await onSave(newRange)) onClose();
    else setSaveFailed(true);
  }

  function submit() {
    const typedRange = read();
    if (typedRange) save(typedRange);
  }

  if (leaving) {
    return (
      <ModalSheet {...confirmSheet({ ...DISCARD, onConfirm: onClose, onCancel: () => setLeaving(false) })} />
    );
  }

  const footer = (
    <>
      {saveFailed && <Notice message="Your range couldn’t be saved." />}
      <View style={styles.ends}>
        {range && <Button title="Remove" variant="soft" onPress={() => save(null)} style={styles.end} />}
        <Button title="Save" onPress={submit} style={styles.end} />
      </View>
    </>
  );

  return (
    <ModalSheet title="My range" onClose={isChanged ? () => setLeaving(true) : onClose} footer={footer}>
      <Text color="muted">The levels that suit you. One end is enough.</Text>
      <RangeFields rangeForm={rangeForm} gauge={gauge} units={units} onSubmit={submit} />
    </ModalSheet>
  );
}

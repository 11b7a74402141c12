import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../rules/gauges/names/index.js';
import { LONGEST_NICKNAME } from '../../../rules/preferences.js';
import { RangeFields } from '../detail/RangeSheet.js';
import { useRangeForm } from '../detail/useRangeForm.js';
import { Bell } from '../notifications/Bell.js';
import { Button } from '../ui/Button.js';
import { confirmSheet } from '../ui/Confirm.js';
import { Notice } from '../ui/Notice.js';
import { ModalSheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { TextField } from '../ui/TextField.js';

const NO_READINGS = { latestCfs: null, latestHeightFt: null, status: 'unavailable' };

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you typed hasn’t been saved.',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep editing',
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  save: { flex: 1 },
});

/**
 * The range and nickname of each of `favorites` in turn. A range left blank is none.
 * `onSave(favorite, {nickname, range})` resolves with whether it was saved.
 */
export function FavoriteSheet({ favorites, ranges, findGauge, bells, units, onSave, onClose }) {
  const [step, setStep] = useState(0);
  const favorite = favorites[step];
  const gauge = findGauge(favorite.siteId) ?? NO_READINGS;
  const range = ranges[favorite.siteId] ?? null;
  const rangeForm = useRangeForm({ gauge, range, units });
  const [typedName, setTypedName] = useState(null);
  const [saveFailed, setSaveFailed] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const firstField = useRef(null);

  const { river, place } = displayName(favorite.name);
  const nickname = typedName ?? favorite.nickname ?? '';
  const isChanged = rangeForm.isChanged || nickname !== (favorite.nickname ?? '');
  const isOneOfSeveral = favorites.length > 1;
  const isLast = step === favorites.length - 1;

  useEffect(() => void (isOneOfSeveral && firstField.current?.focus()), [isOneOfSeveral, step]);

  /** Undefined if what was typed is no range. */
  function typedRange() {
    if (!rangeForm.isChanged) return range;
    return (rangeForm.form.low + rangeForm.form.high).trim() === '' ? null : rangeForm.read();
  }

  async function save() {
    const changes = { nickname, range: typedRange() };
    if (changes.range === undefined) return false;
    const isSaved = !isChanged || (await onSave(favorite, changes));
    setSaveFailed(!isSaved);
    return isSaved;
  }

  async function submit() {
    if (!(await save())) return;
    if (isLast) return onClose();
    rangeForm.reset();
    setTypedName(null);
    setStep(step + 1);
  }

  async function saveAndOpenBell() {
    if (!(await save())) return;
    onClose();
    bells.open(favorite.siteId);
  }

  if (leaving) {
    return (
      <ModalSheet {...confirmSheet({ ...DISCARD, onConfirm: onClose, onCancel: () => setLeaving(false) })} />
    );
  }

  const footer = (
    <>
      {saveFailed && <Notice message="Your changes couldn’t be saved." />}
      <View style={styles.buttons}>
        {bells && !isOneOfSeveral && (
          <Bell state={bells.stateOf(favorite.siteId)} onPress={saveAndOpenBell} />
        )}
        <Button
          title={isLast ? 'Save' : isChanged ? 'Save and next' : 'Skip'}
          variant={isLast || isChanged ? 'primary' : 'soft'}
          onPress={submit}
          style={styles.save}
        />
      </View>
    </>
  );

  return (
    <ModalSheet title={river} onClose={isChanged ? () => setLeaving(true) : onClose} footer={footer}>
      <Text color="muted">
        {[place, isOneOfSeveral && `${step + 1} of ${favorites.length}`].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="strong">The levels that suit you. One end is enough.</Text>
      <RangeFields
        rangeForm={rangeForm}
        gauge={gauge}
        units={units}
        firstRef={firstField}
        autoFocus={isOneOfSeveral}
        onSubmit={submit}
      />
      <TextField
        label="Nickname"
        placeholder={river}
        value={nickname}
        onChangeText={setTypedName}
        onSubmitEditing={submit}
        maxLength={LONGEST_NICKNAME}
        autoCapitalize="words"
      />
    </ModalSheet>
  );
}

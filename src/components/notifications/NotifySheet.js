import { StyleSheet, View } from 'react-native';
import { fullName } from '../../../rules/gauges/names/index.js';
import { formatRange } from '../../../rules/gauges/range.js';
import { floodNote, levelNote, rangeNote } from '../../../rules/notifications/status.js';
import { MeasureField, ParamChoice } from '../detail/RangeSheet.js';
import { Button } from '../ui/Button.js';
import { ActionRow, SwitchRow } from '../ui/rows.js';
import { Section } from '../ui/Section.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { Trouble } from './Trouble.js';

const styles = StyleSheet.create({
  more: { gap: 8, paddingBottom: 12 },
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});

/** A switch, and what belongs under it while it is on. */
function Wish({ note, noteColor, children, ...row }) {
  return (
    <>
      <SwitchRow {...row} />
      {row.on && Boolean(children || note) && (
        <View style={styles.more}>
          {children}
          {note && (
            <Text variant="label" color={noteColor}>
              {note}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

function Wishes({ view, form: { wants, want, level }, onSetRange, onSubmit }) {
  const { gauge, range, units } = view;
  return (
    <Section>
      {range ? (
        <Wish
          title="When it comes into my range"
          detail={`${formatRange(range, units)}\nFrom 7 AM to 10 PM`}
          note={gauge && rangeNote(view)}
          on={wants.inRange}
          onChange={want('inRange')}
        />
      ) : (
        gauge && (
          <ActionRow
            icon="options-outline"
            title="Set my range"
            detail="To hear when the river comes into it"
            onPress={onSetRange}
          />
        )
      )}
      <Wish
        title="When it rises past a level"
        detail="At any hour"
        note={gauge && levelNote(view, level)}
        on={wants.above}
        onChange={want('above')}
      >
        <ParamChoice value={level.param} onChange={level.choose} />
        <MeasureField
          label="Level"
          param={level.param}
          units={units}
          value={level.text}
          error={level.error}
          onChangeText={level.type}
          onSubmitEditing={onSubmit}
        />
      </Wish>
      <Wish
        title="When it floods"
        detail="A flood warning, or flood stage where NOAA has set one. At any hour."
        note={gauge && floodNote(view)}
        noteColor="danger"
        on={wants.floods}
        onChange={want('floods')}
      />
    </Section>
  );
}

/** `form` is a `useChoiceForm`. With `willAsk`, the system's prompt comes next, and Apple wants "Continue" before it. */
export function NotifySheet({
  name,
  choice,
  willAsk,
  trouble,
  isBusy,
  onSave,
  onRemove,
  onClose,
  ...wishes
}) {
  const { wants, read } = wishes.form;
  const wantsAny = wants.inRange || wants.above || wants.floods;
  const saveTitle = choice?.on ? 'Save' : 'Turn on';

  function submit() {
    const chosen = !isBusy && read();
    if (chosen) (wantsAny ? onSave : onRemove)(chosen);
  }

  const footer = (
    <>
      {trouble && <Trouble {...trouble} />}
      <View style={styles.buttons}>
        {choice && !isBusy && (
          <Button
            title={choice.on ? 'Turn off' : 'Remove'}
            variant="soft"
            onPress={onRemove}
            style={styles.button}
          />
        )}
        <Button
          title={willAsk ? 'Continue' : saveTitle}
          busy={isBusy}
          disabled={!wantsAny && !choice?.on}
          onPress={submit}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Sheet title="Notify me" onClose={onClose} footer={footer}>
      <Text color="muted">{fullName(name)}</Text>
      <Wishes {...wishes} onSubmit={submit} />
      <Text variant="label">Notifications can be late or lost. They are no warning system.</Text>
      <Text variant="caption" color="muted">
        Until you turn them off, our server holds these choices, your units, your time zone and this phone’s
        push address. It has no name or position for you. Each message is carried by Expo, then by Apple or
        Google.
      </Text>
    </Sheet>
  );
}

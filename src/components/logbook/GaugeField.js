import { useState } from 'react';
import { View } from 'react-native';
import { titleOf } from '../../../rules/logbook/text.js';
import { Icon } from '../ui/Icon.js';
import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';
import { Field } from '../ui/TextField.js';
import { makeStyles, RADIUS } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';
import { PlaceName } from './PlaceName.js';

const NO_GAUGE = { siteId: null, gaugeName: null, timeZone: null };

const useStyles = makeStyles((theme) => ({
  box: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: RADIUS.control,
    backgroundColor: theme.card,
  },
  choice: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    paddingVertical: 10,
  },
}));

/** `renderPicker({onPick, onClose})` draws the search. `onChange` gets `{siteId, gaugeName, timeZone}`. */
export function GaugeField({ draft, onChange, renderPicker }) {
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const title = draft.siteId || draft.gaugeName ? titleOf(draft) : null;

  function onPick(place) {
    setPicking(false);
    onChange(place);
  }

  return (
    <Field label="Gauge" aside="Optional">
      <View style={styles.box}>
        <Touchable
          label={title ? `Change gauge, ${title.river} ${title.place}` : 'Choose a gauge'}
          onPress={() => setPicking(true)}
          style={styles.choice}
        >
          {!title && <Icon name="search" color="muted" />}
          {title ? <PlaceName {...title} /> : <Text color="muted">Choose a gauge</Text>}
        </Touchable>
        {title && (
          <IconButton
            icon="close-circle"
            label="Remove gauge"
            size={20}
            color="muted"
            onPress={() => onChange(NO_GAUGE)}
          />
        )}
      </View>
      {picking && renderPicker({ onPick, onClose: () => setPicking(false) })}
    </Field>
  );
}

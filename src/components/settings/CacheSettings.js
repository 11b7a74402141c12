import { useState } from 'react';
import { formatBytes } from '../../../rules/saved/parts.js';
import { SavedSheet, savedWords } from '../saved/SavedSheet.js';
import { Button } from '../ui/Button.js';
import { Confirm } from '../ui/Confirm.js';
import { ActionRow } from '../ui/rows.js';
import { Section } from '../ui/Section.js';

const SHOWN_AT_FIRST = 5;
const ICONS = { area: 'map-outline', spot: 'location-outline' };

/** `things` are the saved areas and spots, and `size` the whole cache's. */
export function CacheSettings({ things, size, now, onClear }) {
  const [asking, setAsking] = useState(false);
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  const [openId, setOpenId] = useState(null);
  const open = things.find(({ id }) => id === openId);

  function clear() {
    setAsking(false);
    onClear();
  }

  return (
    <>
      <Section title="Saved for offline" testID="saved">
        {things.slice(0, shownCount).map((thing) => (
          <ActionRow
            key={thing.id}
            icon={ICONS[thing.kind]}
            title={thing.name}
            detail={savedWords(thing, now)}
            warning={!thing.progress && thing.savedAt !== null && thing.missing && `Missing ${thing.missing}`}
            onPress={() => setOpenId(thing.id)}
          />
        ))}
        {things.length > shownCount && (
          <Button
            title={`Show all ${things.length}`}
            variant="plain"
            onPress={() => setShownCount(Infinity)}
          />
        )}
        <ActionRow
          icon="trash-outline"
          title="Clear cache"
          detail={size === 0 ? 'Empty' : `${formatBytes(size)} of gauges, charts and rivers`}
          onPress={() => setAsking(true)}
        />
      </Section>
      {open && <SavedSheet thing={open} now={now} onClose={() => setOpenId(null)} />}
      {asking && (
        <Confirm
          title="Clear cache?"
          message={`You’ll need signal to load gauges, charts and rivers again${things.length > 0 ? ', for saved areas and spots too' : ''}. Your logbook, favorites and settings stay.`}
          confirmTitle="Clear"
          onConfirm={clear}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { formatNumber } from '../../../rules/units.js';
import { Confirm } from '../ui/Confirm.js';
import { ActionRow, SettingsGroup } from './SettingsGroup.js';

function describeSize(bytes) {
  if (bytes === 0) return 'Empty';
  const size = bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} kB` : `${formatNumber(bytes / 1e6, 1)} MB`;
  return `${size} of gauges, charts and rivers`;
}

export function CacheSettings({ size, onClear }) {
  const [asking, setAsking] = useState(false);

  function clear() {
    setAsking(false);
    onClear();
  }

  return (
    <>
      <SettingsGroup title="Saved for offline">
        <ActionRow
          icon="trash-outline"
          title="Clear cache"
          detail={describeSize(size)}
          onPress={() => setAsking(true)}
        />
      </SettingsGroup>
      {asking && (
        <Confirm
          title="Clear cache?"
          message="You’ll need signal to load gauges, charts and rivers again. Your logbook, favorites and settings stay."
          confirmTitle="Clear"
          onConfirm={clear}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { formatRange, rangeOfGoodVisits } from '../../../rules/gauges/range.js';
import { Button } from '../ui/Button.js';
import { ActionRow, InfoRow } from '../ui/rows.js';
import { Rows } from '../ui/Section.js';
import { RangeSheet } from './RangeSheet.js';

const UNSET = { title: 'Set my range' };

/** The user's range for a gauge, and the one that their best visits suggest. */
export function MyRange({ gauge, range, visits, units, onSave }) {
  const [editing, setEditing] = useState(false);
  const line = range ? { title: formatRange(range, units), detail: 'My range' } : UNSET;
  const offer = rangeOfGoodVisits(visits);
  const offered = offer && formatRange(offer.range, units);
  return (
    <>
      <Rows testID="my-range">
        <ActionRow
          icon="options-outline"
          {...line}
          label={range ? `My range, ${line.title}` : line.title}
          onPress={() => setEditing(true)}
        />
        {offer && offered !== line.title && (
          <InfoRow
            icon="star-outline"
            title={offered}
            detail={`From your ${offer.count} visits with 4 or 5 stars`}
          >
            <Button
              title="Use"
              label="Use this range"
              variant="soft"
              round
              onPress={() => onSave(offer.range)}
            />
          </InfoRow>
        )}
      </Rows>
      {editing && (
        <RangeSheet
          gauge={gauge}
          range={range}
          units={units}
          onSave={onSave}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}

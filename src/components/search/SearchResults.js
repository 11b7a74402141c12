import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeRiver, stateFacts } from '../../../rules/gauges/rivers.js';
import { distanceMeters } from '../../../rules/geo.js';
import { closingText, guessText, NO_GAUGE_ADVICE, NOT_ALL_HERE } from '../../../rules/search/words.js';
import { FavoriteStar } from '../gauges/FavoriteStar.js';
import { GaugeRow } from '../gauges/GaugeRow.js';
import { Button } from '../ui/Button.js';
import { CardRow } from '../ui/CardRow.js';
import { Icon } from '../ui/Icon.js';
import { List } from '../ui/List.js';
import { StateView } from '../ui/StateView.js';
import { Text } from '../ui/Text.js';
import { MARGIN, TOUCH_TARGET } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';
import { useSpokenOnIos } from '../ui/useSpokenOnIos.js';

const styles = StyleSheet.create({
  matches: { flex: 1 },
  content: { paddingHorizontal: MARGIN, paddingBottom: MARGIN },
  guess: { paddingHorizontal: MARGIN, paddingBottom: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH_TARGET + 6, paddingTop: 6 },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  link: { flexDirection: 'row', alignItems: 'center' },
  closing: { padding: MARGIN },
});

function RiverHeading({ river, onOpenRiver }) {
  const { name, states } = describeRiver(river);
  return (
    <View style={styles.heading}>
      <View style={styles.names}>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" color="muted">
          {states}
        </Text>
      </View>
      {onOpenRiver && river.length > 1 && (
        <Touchable
          label={`Whole river: ${name}, ${states}`}
          onPress={() => onOpenRiver(river[0])}
          style={styles.link}
        >
          <Text variant="label" color="accent">
            Whole river
          </Text>
          <Icon name="chevron-forward" size={16} color="accent" />
        </Touchable>
      )}
    </View>
  );
}

/** The list's items: for each river a heading, then a card of its gauges, which can end in "Show all". */
function itemsOf(results, openedIds) {
  return results.flatMap(({ river, matches, shown }) => {
    const id = river[0].siteId;
    const gauges = openedIds.includes(id) ? matches : shown;
    const card = gauges.map((gauge) => ({ type: 'gauge', key: gauge.siteId, gauge, river }));
    if (gauges.length < matches.length)
      card.push({ type: 'more', key: `more ${id}`, id, total: matches.length });
    const rows = card.map((row, index) => ({ ...row, index, count: card.length }));
    return [{ type: 'heading', key: `heading ${id}`, river }, ...rows];
  });
}

function Matches({ search: { found, words }, complete, renderGauge, onOpenRiver, isCovered }) {
  const list = useRef(null);
  const [openedIds, setOpenedIds] = useState([]);
  const items = useMemo(() => itemsOf(found.results, openedIds), [found, openedIds]);
  const guess = guessText(found);
  useSpokenOnIos(guess);
  useEffect(() => void list.current?.scrollToTop(), [words]);

  function renderItem({ item }) {
    if (item.type === 'heading') return <RiverHeading river={item.river} onOpenRiver={onOpenRiver} />;
    const open = () => setOpenedIds([...openedIds, item.id]);
    return (
      <CardRow index={item.index} count={item.count}>
        {item.gauge ? (
          renderGauge(item.gauge, item.river)
        ) : (
          <Button variant="plain" title={`Show all ${item.total}`} onPress={open} />
        )}
      </CardRow>
    );
  }

  return (
    <View role="group" aria-label="Matches" style={styles.matches}>
      <View aria-live="polite">
        {guess && (
          <Text variant="caption" color="muted" style={styles.guess}>
            {guess}
          </Text>
        )}
      </View>
      <List
        ref={list}
        testID="search-results"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        isCovered={isCovered}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <Text variant="caption" color="muted" center style={styles.closing}>
            {closingText(found, complete)}
          </Text>
        }
      />
    </View>
  );
}

/**
 * What `search` (from useSearch) found, river by river. It needs a parent with a height. Each gauge is a GaugeRow
 * with a star, made from `rows` (`{from, units, now}`), `favorites` and `onPick`, unless `renderGauge` draws it.
 */
export function SearchResults({ search, complete, rows, favorites, onPick, renderGauge, ...listProps }) {
  if (!search.found) return <StateView message="Searching" />;
  if (search.found.results.length === 0) {
    const advice = complete
      ? `Try the river’s name alone, or the site number. ${NO_GAUGE_ADVICE}`
      : NOT_ALL_HERE;
    return <StateView icon="search" title="No gauge matches" message={advice} />;
  }

  const starredRow = (gauge, river) => (
    <GaugeRow
      gauge={gauge}
      only="place"
      facts={stateFacts(river, gauge)}
      meters={rows.from ? distanceMeters(rows.from, gauge) : null}
      units={rows.units}
      now={rows.now}
      onPress={onPick}
      action={favorites && <FavoriteStar gauge={gauge} {...favorites} />}
    />
  );
  return (
    <Matches search={search} complete={complete} renderGauge={renderGauge ?? starredRow} {...listProps} />
  );
}

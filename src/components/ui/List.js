import { FlashList } from '@shopify/flash-list';
import { memo, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// Left on, a new or re-sorted top row would be hidden above the old one.
const FOLLOW_THE_TOP = { disabled: true };

const styles = StyleSheet.create({ fill: { flex: 1 } });

/**
 * A FlashList that steps out while its screen is hidden with `display: none`, and comes back at the same row.
 * Every row measures 0 there, so it would draw them all in trying to fill the view.
 * It scrolls to the row `reveal.index` each time that `reveal.version` grows.
 */
function RoomAwareList({ ref, reveal, ...listProps }) {
  const list = useRef(null);
  const [place, setPlace] = useState({ hasRoom: true, topRow: 0 });
  useImperativeHandle(ref, () => list.current);

  const revealed = useRef(null);
  useEffect(() => {
    if (!place.isLoaded || !reveal || reveal.version <= revealed.current) return;
    revealed.current = reveal.version;
    list.current.scrollToIndex({ index: reveal.index, viewPosition: 0.5 });
  }, [place.isLoaded, reveal]);

  function onLayout({ nativeEvent: { layout } }) {
    const hasRoom = layout.width > 0;
    if (hasRoom === place.hasRoom) return;
    setPlace({ hasRoom, topRow: list.current?.getFirstVisibleIndex() ?? place.topRow });
  }

  const topRow = Math.min(place.topRow, listProps.data.length - 1);
  return (
    <View style={styles.fill}>
      {/* Ahead of the list, so that it hears of a change first. */}
      <View style={StyleSheet.absoluteFill} onLayout={onLayout} />
      {place.hasRoom && (
        <FlashList
          ref={list}
          initialScrollIndex={topRow > 0 ? topRow : undefined}
          maintainVisibleContentPosition={FOLLOW_THE_TOP}
          onLoad={() => setPlace((current) => ({ ...current, isLoaded: current.hasRoom }))}
          {...listProps}
        />
      )}
    </View>
  );
}

/** Not redrawn while it `isCovered` by another screen, when its rows could not be measured. */
export const List = memo(RoomAwareList, (_drawn, { isCovered = false }) => isCovered);

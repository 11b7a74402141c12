import { useState } from 'react';
import { useCreek, useSpots } from '../../api/creeks.js';
import { useNow } from '../../api/device/hooks.js';
import { useFavorites } from '../../api/favorites.js';
import { useGauges } from '../../api/gauges.js';
import { useBanner } from '../../api/screens/banner.js';
import { useFavoriteEdits, useFavoriteRows, useSuggestions } from '../../api/screens/favorites.js';
import { openCreek, openRiver, openSettings, useOpenGauge } from '../../api/screens/navigation.js';
import { useBells } from '../../api/screens/notifications.js';
import { useUnits } from '../../api/settings.js';
import { SpotRow } from '../../components/creek/SpotRow.js';
import { EditList, UndoRemoval } from '../../components/favorites/EditList.js';
import { FavoriteSheet } from '../../components/favorites/FavoriteSheet.js';
import { FavoritesHeader } from '../../components/favorites/FavoritesHeader.js';
import { FavoritesList } from '../../components/favorites/FavoritesList.js';
import { FirstFavorites, Suggestions } from '../../components/favorites/Suggestions.js';
import { SearchSheet } from '../../components/search/SearchSheet.js';
import { Button } from '../../components/ui/Button.js';
import { Screen } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { StateView } from '../../components/ui/StateView.js';

export { Crash as ErrorBoundary } from '../../components/ui/Crash.js';

const UNREADABLE = {
  icon: 'warning-outline',
  title: 'Your favorites can’t be read',
  message: 'They have been left as they are. Settings shows what you can do.',
};

function SavedSpot({ spot, units, now }) {
  const water = useCreek(spot.creek, { units, now });
  return <SpotRow spot={spot} water={water} units={units} onPress={() => openCreek(spot.creek)} />;
}

export default function FavoritesScreen() {
  const starred = useFavorites();
  const { favorites } = starred;
  const { spots } = useSpots();
  const isEmpty = favorites.length + spots.length === 0;
  // 'list', 'edit', or 'first' from the empty tab until the user is done with its suggestions.
  const [chosenView, setView] = useState('list');
  const view = isEmpty ? 'first' : chosenView;
  const [isAdding, setIsAdding] = useState(false);
  const [edited, setEdited] = useState(null);

  const units = useUnits();
  const now = useNow();
  const openGauge = useOpenGauge();
  const country = useGauges();
  const list = useFavoriteRows(favorites, { country, units, now });
  const banner = useBanner(list.freshness);
  const bells = useBells();
  const edits = useFavoriteEdits();
  const { suggested, fix } = useSuggestions(country.gauges, { enabled: isAdding || view === 'first' });
  const withoutRange = favorites.filter(({ siteId }) => !edits.ranges[siteId]);

  function startAdding() {
    setView('list');
    setIsAdding(true);
  }

  function onPick(gauge) {
    setIsAdding(false);
    openGauge(gauge);
  }

  function onOpenRiver(gauge) {
    setIsAdding(false);
    openRiver(gauge);
  }

  function starSuggestion(gauge) {
    setView('first');
    return starred.toggle(gauge);
  }

  const choosing = { rows: { from: fix, units, now }, favorites: starred, onPick };
  const views = {
    first: (
      <FirstFavorites
        {...choosing}
        favorites={{ favorites, toggle: starSuggestion }}
        suggested={suggested}
        banner={banner}
        onSearch={startAdding}
      />
    ),
    edit: (
      <EditList
        bells={bells}
        favorites={favorites}
        edits={edits}
        units={units}
        onEdit={(favorite) => setEdited([favorite])}
      />
    ),
    list: (
      <FavoritesList bells={bells} list={list} banner={banner} units={units} now={now} onPress={openGauge}>
        {withoutRange.length > 0 && (
          <Button
            title={withoutRange.length === 1 ? 'Set my range' : 'Set my ranges'}
            icon="options-outline"
            variant="soft"
            onPress={() => setEdited(withoutRange)}
          />
        )}
        <Section title="Saved spots" aside={list.date !== null && 'now, with no forecast'}>
          {spots.map((spot) => (
            <SavedSpot key={spot.id} spot={spot} units={units} now={now} />
          ))}
        </Section>
      </FavoritesList>
    ),
  };

  const header = (
    <FavoritesHeader
      onAdd={startAdding}
      onEdit={favorites.length === 0 ? null : () => setView('edit')}
      onDone={isEmpty || view === 'list' ? null : () => setView('list')}
      onOpenSettings={openSettings}
    />
  );

  return (
    <Screen scroll={false} header={header}>
      {starred.unreadable ? <StateView {...UNREADABLE} /> : views[view]}
      {edits.removed && <UndoRemoval favorite={edits.removed} onUndo={edits.undo} />}
      {isAdding && (
        <SearchSheet
          {...choosing}
          title="Add favorites"
          gaugeData={country}
          onOpenRiver={onOpenRiver}
          autoFocus
          onClose={() => setIsAdding(false)}
        >
          {suggested.length > 0 && <Suggestions {...choosing} suggested={suggested} />}
        </SearchSheet>
      )}
      {edited && (
        <FavoriteSheet
          bells={bells}
          favorites={edited}
          ranges={edits.ranges}
          findGauge={country.find}
          units={units}
          onSave={edits.save}
          onClose={() => setEdited(null)}
        />
      )}
    </Screen>
  );
}

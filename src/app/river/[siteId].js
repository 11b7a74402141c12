import { useLocalSearchParams } from 'expo-router';
import { useIsVisible, useNow } from '../../api/device/hooks.js';
import { useFavorites } from '../../api/favorites.js';
import { useGoBack, useOpenGauge } from '../../api/screens/navigation.js';
import { useRiver } from '../../api/screens/water.js';
import { useUnits } from '../../api/settings.js';
import { RiverScreen } from '../../components/river/RiverScreen.js';
import { Crash } from '../../components/ui/Crash.js';

export const ErrorBoundary = ({ retry }) => <Crash retry={retry} onBack={useGoBack()} />;

export default function RiverRoute() {
  const now = useNow();
  return (
    <RiverScreen
      {...useRiver(useLocalSearchParams().siteId, now)}
      favorites={useFavorites()}
      units={useUnits()}
      now={now}
      isCovered={!useIsVisible()}
      onOpenGauge={useOpenGauge()}
      onBack={useGoBack()}
    />
  );
}

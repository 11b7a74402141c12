import { View } from 'react-native';
import { markerLayers } from '../../../rules/map/markers.js';
import { dotPath } from '../../../rules/map/path.js';
import { Layer } from './layers/Layer.js';
import { Markers, Rings } from './layers/Markers.js';

const SIZE = { width: 24, height: 24 };
const ONE_DOT = [{ path: dotPath(SIZE.width / 2, SIZE.height / 2) }];

/** One marker, drawn by the map's own code. */
export function MarkerSample({ name, ringed = false, radius = 7 }) {
  const markers = markerLayers(ONE_DOT, () => name, radius);
  return (
    <View aria-hidden style={SIZE}>
      <Layer size={SIZE} margin={0}>
        {ringed && <Rings rings={markers} />}
        <Markers markers={markers} />
      </Layer>
    </View>
  );
}

import { View } from 'react-native';
import { floodLayers, markerLayers } from '../../../rules/map/markers.js';
import { dotPath } from '../../../rules/map/path.js';
import { Layer } from './layers/Layer.js';
import { FloodMarks, Markers, Rings } from './layers/Markers.js';

const SIZE = { width: 24, height: 24 };
const [x, y] = [SIZE.width / 2, SIZE.height / 2];

/** One marker, drawn by the map's own code. */
export function MarkerSample({ name, ringed = false, radius = 7 }) {
  const marks = [{ marker: name, size: 0, x, y, path: dotPath(x, y) }];
  const markers = markerLayers(marks, [radius]);
  return (
    <View aria-hidden style={SIZE}>
      <Layer view={SIZE}>
        {ringed && <Rings rings={markers} />}
        <Markers markers={markers} />
        <FloodMarks floods={floodLayers(marks, [radius])} />
      </Layer>
    </View>
  );
}

import { View } from 'react-native';
import { ModalSheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';

const FLOW_UNITS = {
  cfs: {
    title: 'cfs is cubic feet per second',
    body: 'It is how much water passes the gauge. A cubic foot is about 7.5 gallons. The same flow can be a trickle in a big river and a flood in a creek, so compare a river only with itself.',
  },
  cms: {
    title: 'm³/s is cubic meters per second',
    body: 'It is how much water passes the gauge. One is 1,000 liters a second, or about 35 cfs. The same flow can be a trickle in a big river and a flood in a creek, so compare a river only with itself.',
  },
};

const HEIGHT = {
  title: 'Gage height is not depth',
  body: 'It is the level of the surface above a fixed mark, which can lie far under the riverbed. It shows how much the river has risen or fallen here, and can’t be compared with another gauge’s.',
};

const NORMAL = {
  title: 'Normal does not mean safe',
  body: 'Low, normal and high compare the flow with its median on this date in past years. Normal snowmelt can sweep you off your feet. Judge the water when you get there.',
};

/** What the numbers mean, beginning with the `param` that was tapped. */
export function ReadingSheet({ param, units, onClose }) {
  const flow = FLOW_UNITS[units.flowUnit];
  const topics = param === 'flow' ? [flow, NORMAL, HEIGHT] : [HEIGHT, flow, NORMAL];
  return (
    <ModalSheet title="What the numbers mean" onClose={onClose}>
      {topics.map(({ title, body }) => (
        <View key={title}>
          <Text variant="strong">{title}</Text>
          <Text color="muted">{body}</Text>
        </View>
      ))}
    </ModalSheet>
  );
}

import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Scrubber } from '../../src/components/chart/Scrubber.js';

test('a sideways pan moves the crosshair without drawing the chart again, and it outstays the finger', async () => {
  jest.useFakeTimers();
  const Plot = jest.fn(() => null);
  await render(
    <GestureHandlerRootView>
      <Scrubber label="Flow chart" height={190} renderAt={(x) => <Text>{`At ${x}`}</Text>}>
        <Plot />
      </Scrubber>
    </GestureHandlerRootView>,
  );

  await act(async () => fireGestureHandler(getByGestureTestId('scrub'), [{ x: 40 }, { x: 90 }, { x: 160 }]));
  expect(screen.getByText('At 160')).toBeTruthy();
  expect(Plot).toHaveBeenCalledTimes(1);

  await act(async () => jest.advanceTimersByTime(5000));
  expect(screen.queryByText('At 160')).toBeNull();
  jest.useRealTimers();
});

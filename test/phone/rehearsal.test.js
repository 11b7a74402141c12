import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text, View } from 'react-native';
import { MINUTE } from '../../rules/time.js';
import { Rehearsal } from '../../src/components/ui/Rehearsal.js';

async function rehearse(Part) {
  jest.useFakeTimers();
  const page = () => (
    <View>
      <Text>The map</Text>
      <Rehearsal render={() => <Part />} />
    </View>
  );
  render(page());
  await act(() => jest.advanceTimersByTimeAsync(MINUTE));
  return () => screen.rerender(page());
}

test('a rehearsed screen is run, but never mounted, and not run again', async () => {
  const [ran, mounted] = [jest.fn(), jest.fn()];
  const redraw = await rehearse(function Reading() {
    ran();
    useEffect(() => void mounted(), []);
    return <Text ref={mounted}>8,120 cfs</Text>;
  });
  expect(ran).toHaveBeenCalled();

  ran.mockClear();
  redraw();
  expect(ran).not.toHaveBeenCalled();
  expect(mounted).not.toHaveBeenCalled();
  expect(screen.queryByText('8,120 cfs', { includeHiddenElements: true })).toBeNull();
});

test('a fault in it leaves the screen in front standing', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Faulty = jest.fn(() => {
    throw new Error('Cannot draw');
  });
  await rehearse(Faulty);
  expect(Faulty).toHaveBeenCalled();
  expect(screen.getByText('The map')).toBeOnTheScreen();
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from '../../src/components/ui/Touchable.js';

test('two touches that a busy phone delivers together press once, by their own times and places', () => {
  const onPress = jest.fn();
  render(<Touchable label="Next" onPress={onPress} />);
  function pressesAfter(nativeEvent) {
    fireEvent.press(screen.getByLabelText('Next'), { nativeEvent });
    return onPress.mock.calls.length;
  }

  expect(pressesAfter({ pageX: 200, pageY: 700, timestamp: 1000 })).toBe(1);
  expect(pressesAfter({ pageX: 208, pageY: 695, timestamp: 1250 })).toBe(1);
  expect(pressesAfter({ pageX: 260, pageY: 700, timestamp: 1300 })).toBe(2);
  expect(pressesAfter({ pageX: 260, pageY: 700, timestamp: 1700 })).toBe(3);
  // A screen reader's press has no place.
  expect(pressesAfter({})).toBe(4);
});

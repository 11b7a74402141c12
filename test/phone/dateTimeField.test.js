import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, NativeModules } from 'react-native';
import { AndroidDateTimeField } from '../../src/api/services/phone/AndroidDateTimeField.js';
import { IosDateTimeField } from '../../src/api/services/phone/IosDateTimeField.js';
import { LIGHT } from '../../src/components/ui/colors.js';
import { testOn } from './support/testOn.js';

const may = (day, hour) => new Date(2026, 4, day, hour).getTime();
const NOW = may(4, 9);

function show(Field) {
  const onChange = jest.fn();
  render(
    <Field
      label="When"
      value={may(2, 18)}
      maximum={NOW}
      colors={LIGHT}
      Button={Button}
      onChange={onChange}
    />,
  );
  return onChange;
}

const open = (title) => act(async () => fireEvent.press(screen.getByText(title)));

testOn('ios', 'one picker sets the date and the time', () => {
  const onChange = show(IosDateTimeField);
  const picker = screen.getByLabelText('When');
  expect(picker.props).toMatchObject({ mode: 'datetime', date: may(2, 18), maximumDate: NOW });
  fireEvent(picker, 'change', { nativeEvent: { timestamp: may(1, 7) } });
  expect(onChange.mock.calls).toEqual([[may(1, 7)]]);
});

testOn('android', 'the date and the time each have a dialog, and a new date never lies ahead', async () => {
  const onChange = show(AndroidDateTimeField);
  NativeModules.RNCTimePicker.open.mockResolvedValue({ action: 'timeSetAction', timestamp: may(2, 7) });
  await open('6:00 PM');
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp: may(4, 18) });
  await open(/Sat, May 2/i);
  expect(NativeModules.RNCDatePicker.open.mock.lastCall).toMatchObject([
    { value: may(2, 18), maximumDate: NOW },
  ]);
  expect(onChange.mock.calls).toEqual([[may(2, 7)], [NOW]]);
});

testOn('android', 'a dialog that is dismissed changes nothing, and one that fails says so', async () => {
  const onChange = show(AndroidDateTimeField);
  const toast = NativeModules.ToastAndroid.show;
  NativeModules.RNCTimePicker.open
    .mockResolvedValueOnce({ action: 'dismissedAction' })
    .mockRejectedValueOnce(new Error('No activity'));
  await open('6:00 PM');
  expect(toast).not.toHaveBeenCalled();
  await open('6:00 PM');
  expect(toast.mock.lastCall[0]).toBe('Couldn’t open the time picker. Try again.');
  expect(onChange).not.toHaveBeenCalled();
});

// The native date and time picker, against a mock of its library.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '../../src/adapters/native/NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CHOSEN_DATE = new Date('2026-10-15T06:00:00Z');

function renderPicker(platform, props = {}) {
  const onChange = jest.fn();
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <NativeDateTimePicker
      value={new Date('2026-10-13T22:30:00Z')}
      onChange={onChange}
      timeZone="Europe/Vienna"
      locale="en-US"
      colorScheme="light"
      colors={{}}
      labels={{ date: 'Date', time: 'Time' }}
      {...props}
    />
  );
  return onChange;
}

test('Android’s fields show the value in the given time zone', () => {
  renderPicker('android');

  expect(screen.getByLabelText('Date')).toHaveTextContent('Wed, Oct 14');
  expect(screen.getByLabelText('Time')).toHaveTextContent('00:30');
});

test('Android hides the date in the time mode', () => {
  renderPicker('android', { mode: 'time' });

  expect(screen.queryByLabelText('Date')).toBeNull();
});

test('Android’s dialog reports the chosen value', () => {
  const onChange = renderPicker('android');
  fireEvent.press(screen.getByLabelText('Time'));

  jest
    .mocked(DateTimePickerAndroid.open)
    .mock.lastCall[0].onValueChange({}, CHOSEN_DATE);

  expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
});

test('the iOS wheel uses a 24-hour locale', () => {
  renderPicker('ios');

  expect(screen.UNSAFE_getByType('DateTimePicker').props.locale).toBe('en-GB');
});

test('the iOS wheel reports the chosen value', () => {
  const onChange = renderPicker('ios');

  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    CHOSEN_DATE
  );

  expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
});

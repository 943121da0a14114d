import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@/hooks/useSettings', () => ({ useLocale: () => ({ uses24HourClock: true }) }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const buildProps = (overrides = {}) => ({
  title: 'Date',
  mode: 'date',
  value: '2027-01-15',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
  ...overrides,
});

beforeEach(() => jest.clearAllMocks());

it('confirms the local date picked on iOS', async () => {
  const props = buildProps();
  render(<IosDatePicker {...props} />);

  act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 31, 23, 30)));
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onConfirm).toHaveBeenCalledWith('2027-01-31');
});

it('confirms the local time picked on Android', () => {
  const props = buildProps({ mode: 'time', value: '09:00' });
  render(<AndroidDatePicker {...props} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 15, 7, 5));

  expect(props.onConfirm).toHaveBeenCalledWith('07:05');
});

it('allows the whole of maximumDate', () => {
  render(<AndroidDatePicker {...buildProps({ maximumDate: '2027-01-15' })} />);

  expect(DateTimePickerAndroid.open.mock.lastCall[0].maximumDate).toEqual(
    new Date(2027, 0, 15, 23, 59),
  );
});

it('does not reopen the Android dialog on a render', () => {
  render(<AndroidDatePicker {...buildProps()} />);

  screen.rerender(<AndroidDatePicker {...buildProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

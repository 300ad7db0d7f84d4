import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDatePickerGateway } from '../../src/gateways/datePickerGateway';
import { AppThemeProvider } from '../../src/theme/AppThemeProvider';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const pickedDate = new Date(2026, 3, 17);
const props = {
  mode: 'date',
  value: new Date(2026, 0, 1),
  languageTag: 'en-US',
  onChange: jest.fn(),
};

afterEach(() => jest.restoreAllMocks());

test('Android reports the date picked in the system dialog', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = jest.fn();
  createDatePickerGateway().openDialog({ ...props, onChange });
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, pickedDate);
  expect(onChange).toHaveBeenCalledWith(pickedDate);
});

test('iOS reports the date picked in the inline calendar', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onChange = jest.fn();
  const { InlinePicker } = createDatePickerGateway();
  render(<InlinePicker {...props} onChange={onChange} />, { wrapper: AppThemeProvider });
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, pickedDate);
  expect(onChange).toHaveBeenCalledWith(pickedDate);
});

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { androidDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const OPTIONS = { mode: 'datetime', value: new Date(2026, 0, 5, 12) };

test('Android asks for the time on the picked date', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ mode, value, onValueChange }) =>
    onValueChange({}, mode === 'date' ? new Date(2026, 0, 2, 12) : new Date(value.setHours(7, 30))),
  );

  expect(await androidDateTimePicker.openDialog(OPTIONS)).toEqual(new Date(2026, 0, 2, 7, 30));
});

test('dismissing the Android dialog picks nothing', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) => onDismiss());

  expect(await androidDateTimePicker.openDialog(OPTIONS)).toBeNull();
});

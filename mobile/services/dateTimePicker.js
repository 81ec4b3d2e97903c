import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

function openAndroidDialog({ mode, value, minimumDate, maximumDate }) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export const androidDateTimePicker = {
  /** Resolves to the picked Date, or null. Android has separate dialogs for date and time. */
  async openDialog(options) {
    if (options.mode !== 'datetime') return openAndroidDialog(options);
    const date = await openAndroidDialog({ ...options, mode: 'date' });
    return date && openAndroidDialog({ mode: 'time', value: date });
  },
};

function InlinePicker({ onChange, ...props }) {
  return (
    <NativePicker {...props} display="spinner" onValueChange={(event, date) => onChange(date)} />
  );
}

/** Has `openDialog` where the platform presents its own dialog, and otherwise `InlinePicker`. */
export const dateTimePicker = Platform.OS === 'android' ? androidDateTimePicker : { InlinePicker };

// The platform's date picker: a dialog on Android, an inline calendar on iOS.
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

export interface DatePickerProps {
  value: Date;
  maximumDate: Date;
  localeTag: string;
  onPick: (date: Date) => void;
  onDismiss: () => void;
}

/** Shown for as long as it is mounted. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={props.value}
      maximumDate={props.maximumDate}
      locale={props.localeTag}
      onValueChange={(_event, date) => props.onPick(date)}
      onDismiss={props.onDismiss}
    />
  );
}

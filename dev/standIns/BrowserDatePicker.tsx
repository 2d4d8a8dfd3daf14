// The browser's date input, in place of the native date picker.
import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/device/datePicker';

/** The Swedish format is YYYY-MM-DD in local time, which is what the input takes. */
function formatInputDate(date: Date): string {
  return date.toLocaleDateString('sv');
}

export function BrowserDatePicker({ value, maximumDate, onPick }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={formatInputDate(value)}
      max={formatInputDate(maximumDate)}
      onChange={({ target }) => target.value && onPick(new Date(`${target.value}T12:00`))}
      style={{ minHeight: 48, fontSize: 16 }}
    />
  );
}

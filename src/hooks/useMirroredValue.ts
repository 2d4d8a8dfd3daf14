// Keeps a controlled native input in step with its own events.
import { useState } from 'react';

/**
 * A portal hands down props one commit late. In between, React Native would reset the input to the
 * old `value`, which moves the caret or repeats characters. The local copy changes in time.
 */
export function useMirroredValue<Value>(
  value: Value,
  onChange: (value: Value) => void,
): [Value, (value: Value) => void] {
  const [localValue, setLocalValue] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setLocalValue(value);
  }

  function changeValue(nextValue: Value): void {
    setLocalValue(nextValue);
    onChange(nextValue);
  }

  return [localValue, changeValue];
}

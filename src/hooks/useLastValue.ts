// Remembers a value after it turns null, so that a closing sheet keeps its content.
import { useState } from 'react';

export function useLastValue<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}

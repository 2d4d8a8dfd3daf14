// The options of a segmented control, a select field or a group of chips.
export interface Option<Value> {
  value: Value;
  label: string;
}

export function createNumberOptions<Value extends number>(
  values: readonly Value[],
): Option<Value>[] {
  return values.map((value) => ({ value, label: String(value) }));
}

export interface Choice<Value extends string> {
  value: Value;
  label: string;
}

export function choicesOf<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Choice<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

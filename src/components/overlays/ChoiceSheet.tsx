import type { ReactNode } from 'react';

import type { Choice } from '../controls/choices';
import { RadioRow } from '../rows/RadioRow';

import { Sheet } from './Sheet';

export interface PickerProps<Value> {
  title: string;
  value: Value | null;
  onChange(value: Value): void;
  onClose(): void;
}

export function ChoiceSheet<Value extends string>({
  title,
  choices,
  value,
  onChange,
  onClose,
}: PickerProps<Value> & { choices: readonly Choice<Value>[] }): ReactNode {
  const choose = (chosen: Value): void => {
    onClose();
    onChange(chosen);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {choices.map((choice) => (
        <RadioRow
          key={choice.value}
          title={choice.label}
          isOn={choice.value === value}
          onPress={() => choose(choice.value)}
        />
      ))}
    </Sheet>
  );
}

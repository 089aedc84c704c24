import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useDisclosure } from '@/hooks/useDisclosure';

import type { Choice } from '../controls/choices';
import { ChoiceSheet } from '../overlays/ChoiceSheet';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerFace } from './PickerFace';

export function ChoiceField<Typed extends FieldValues, Values>({
  choices,
  label,
  hint,
  ...binding
}: FieldProps<Typed, Values> & { choices: readonly Choice<string>[] }): ReactNode {
  const { value, onChange } = useController(binding).field;
  const sheet = useDisclosure();
  const text = choices.find((choice) => choice.value === value)?.label ?? null;

  return (
    <FieldFrame label={label} hint={hint}>
      <PickerFace label={label} text={text} icon="chevron-down" onPress={sheet.open} />
      {sheet.isOpen && (
        <ChoiceSheet
          title={label}
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}

import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useDisclosure } from '@/hooks/useDisclosure';

import { TimePicker } from '../overlays/TimePicker';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerFace } from './PickerFace';

export function TimeField<Typed extends FieldValues, Values>({
  label,
  ...binding
}: FieldProps<Typed, Values>): ReactNode {
  const { field, fieldState } = useController(binding);
  const picker = useDisclosure();

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <PickerFace label={label} text={field.value} icon="clock-outline" onPress={picker.open} />
      {picker.isOpen && (
        <TimePicker
          title={label}
          value={field.value}
          onChange={field.onChange}
          onClose={picker.close}
        />
      )}
    </FieldFrame>
  );
}

import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { formatDay } from '@/core/logic/dates/formatDate';
import type { Day } from '@/core/models/fields';
import { useDisclosure } from '@/hooks/useDisclosure';

import { IconButton } from '../controls/IconButton';
import { DayPicker } from '../overlays/DayPicker';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerFace } from './PickerFace';

export function DayField<Typed extends FieldValues, Values>({
  isOptional = false,
  label,
  hint,
  ...binding
}: FieldProps<Typed, Values> & { isOptional?: boolean }): ReactNode {
  const { field, fieldState } = useController(binding);
  const picker = useDisclosure();
  const day: Day | null = field.value;
  const canClear = isOptional && day !== null;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerFace
        label={label}
        text={day && formatDay(day)}
        icon={canClear ? null : 'calendar-outline'}
        onPress={picker.open}
      />
      {canClear && (
        <IconButton
          icon="close-circle-outline"
          ink="muted"
          label={`Clear ${label.toLowerCase()}`}
          onPress={() => field.onChange(null)}
        />
      )}
      {picker.isOpen && (
        <DayPicker title={label} value={day} onChange={field.onChange} onClose={picker.close} />
      )}
    </FieldFrame>
  );
}

import type { ReactNode } from 'react';
import { TimePickerModal } from 'react-native-paper-dates';

import type { TimeOfDay } from '@/core/models/fields';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import type { PickerProps } from './ChoiceSheet';
import { useClosedByLock } from './useClosedByLock';

function twoDigits(number: number): string {
  return String(number).padStart(2, '0');
}

export function TimePicker({ title, value, onChange, onClose }: PickerProps<TimeOfDay>): ReactNode {
  const { isNarrow, isShort } = useWindowLayout();
  const [hours, minutes] = value?.split(':').map(Number) ?? [];
  useClosedByLock(onClose);

  return (
    <TimePickerModal
      visible
      use24HourClock
      locale="en"
      label={title}
      confirmLabel="OK"
      defaultInputType={isNarrow || isShort ? 'keyboard' : 'picker'}
      hours={hours}
      minutes={minutes}
      onDismiss={onClose}
      onConfirm={(time) => {
        onClose();
        // The clock face gives midnight as 24.
        onChange(`${twoDigits(time.hours % 24)}:${twoDigits(time.minutes)}`);
      }}
    />
  );
}

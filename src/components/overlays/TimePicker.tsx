import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { TimePickerModal } from 'react-native-paper-dates';

import type { TimeOfDay } from '@/core/models/fields';

import type { PickerProps } from './ChoiceSheet';
import { useClosedByLock } from './useClosedByLock';

const CLOCK = { width: 340, height: 540 };

function twoDigits(number: number): string {
  return String(number).padStart(2, '0');
}

export function TimePicker({ title, value, onChange, onClose }: PickerProps<TimeOfDay>): ReactNode {
  const { width, height } = useWindowDimensions();
  const hasRoomForClock = width >= CLOCK.width && height >= CLOCK.height;
  const [hours, minutes] = value?.split(':').map(Number) ?? [];
  useClosedByLock(onClose);

  return (
    <TimePickerModal
      visible
      use24HourClock
      locale="en"
      label={title}
      confirmLabel="OK"
      defaultInputType={hasRoomForClock ? 'picker' : 'keyboard'}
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

import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { DatePickerModal, en, enGB, registerTranslation } from 'react-native-paper-dates';

import { dayOf, noonOn } from '@/core/logic/dates/days';
import type { Day } from '@/core/models/fields';
import { useLocale } from '@/hooks/useLocale';

import type { PickerProps } from './ChoiceSheet';
import { useClosedByLock } from './useClosedByLock';

registerTranslation('en', en);
registerTranslation('en-GB', enGB);

export function DayPicker({ title, value, onChange, onClose }: PickerProps<Day>): ReactNode {
  const isAmerican = useLocale().country === 'US';
  useClosedByLock(onClose);

  return (
    <Portal>
      <DatePickerModal
        visible
        mode="single"
        locale={isAmerican ? 'en' : 'en-GB'}
        startWeekOnMonday={!isAmerican}
        label={title}
        saveLabel="OK"
        animationType="fade"
        date={value ? noonOn(value) : undefined}
        onDismiss={onClose}
        onConfirm={({ date }) => {
          onClose();
          if (date) onChange(dayOf(date));
        }}
      />
    </Portal>
  );
}

import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/scales';

import { QuickDays } from '../controls/QuickDays';

import { DayField } from './DayField';
import type { FieldProps } from './FieldFrame';

/** An optional day in the near future, with the usual ones a tap away. */
export function DueDayField<Typed extends FieldValues, Values>(
  props: FieldProps<Typed, Values>,
): ReactNode {
  const { value, onChange } = useController(props).field;
  return (
    <View style={styles.field}>
      <DayField {...props} isOptional />
      <QuickDays value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});

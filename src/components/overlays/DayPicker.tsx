import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { dayOf, noonOn, today } from '@/core/logic/dates/days';
import { formatDay } from '@/core/logic/dates/formatDate';
import { parseDay, YEARS } from '@/core/logic/dates/parseDay';
import type { Day } from '@/core/models/fields';
import { useLocale } from '@/hooks/useLocale';
import { space } from '@/theme/scales';

import { Button } from '../controls/Button';
import { Input } from '../controls/Input';
import { FieldFrame } from '../form/FieldFrame';

import type { PickerProps } from './ChoiceSheet';
import { Sheet } from './Sheet';
import { useClosedByLock } from './useClosedByLock';

registerTranslation('en', en);

/** Room for a month of six weeks. */
const CALENDAR_HEIGHT = 440;
const CONTENT_HEIGHT = 505;
const SHEET_HEIGHT = 600;

interface TypedDayProps {
  isMonthFirst: boolean;
  onChoose(day: Day): void;
}

// The calendar library's own typed input turns 31 November into 1 December without a word.
function TypedDay({ isMonthFirst, onChoose }: TypedDayProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const example = formatDay(today());

  const submit = (): void => {
    const day = parseDay(typed, { isMonthFirst });
    if (day) onChoose(day);
    else setError(`Enter a real date, such as ${example}.`);
  };

  return (
    <FieldFrame label="Type a date" error={error} ground="card">
      <Input
        aria-label="Type a date"
        placeholder={isMonthFirst ? 'MM/DD/YYYY' : 'DD/MM/YYYY'}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        style={styles.input}
      />
      {typed !== '' && <Button look="text" label="OK" onPress={submit} />}
    </FieldFrame>
  );
}

export function DayPicker({ title, value, onChange, onClose }: PickerProps<Day>): ReactNode {
  const isAmerican = useLocale().country === 'US';
  const [isCramped, setCramped] = useState(false);
  const theme = useTheme();
  // The calendar fades its month's name, which leaves muted text too faint to read.
  const calendarTheme = {
    ...theme,
    colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface },
  };
  useClosedByLock(onClose);

  const choose = (day: Day): void => {
    onClose();
    onChange(day);
  };

  const content = (
    <>
      <View style={styles.typed}>
        <TypedDay isMonthFirst={isAmerican} onChoose={choose} />
      </View>
      <View style={styles.calendar}>
        <ThemeProvider theme={calendarTheme}>
          <Calendar
            mode="single"
            locale="en"
            startWeekOnMonday={!isAmerican}
            startYear={YEARS.first}
            endYear={YEARS.last}
            date={value ? noonOn(value) : undefined}
            onChange={({ date }) => date && choose(dayOf(date))}
          />
        </ThemeProvider>
      </View>
    </>
  );
  // The calendar's list of years scrolls by itself, so the sheet scrolls only where it has to.
  return (
    <Sheet title={title} height={SHEET_HEIGHT} onClose={onClose}>
      <View
        style={styles.room}
        onLayout={(event) => setCramped(event.nativeEvent.layout.height < CONTENT_HEIGHT)}
      >
        {isCramped ? (
          <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView>
        ) : (
          content
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  typed: { paddingHorizontal: space.md, paddingTop: space.sm },
  input: { flex: 1, minWidth: 0, paddingHorizontal: space.md },
  calendar: { height: CALENDAR_HEIGHT },
});

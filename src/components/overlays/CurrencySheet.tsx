import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { findCurrencies } from '@/core/logic/money/findCurrencies';
import { space } from '@/theme/scales';

import { SearchBox } from '../controls/SearchBox';
import { RadioRow } from '../rows/RadioRow';
import { Row } from '../rows/Row';

import type { PickerProps } from './ChoiceSheet';
import { Sheet } from './Sheet';

export function CurrencySheet({ title, value, onChange, onClose }: PickerProps<string>): ReactNode {
  const [query, setQuery] = useState('');
  const paddingBottom = useKeyboardState((keyboard) => keyboard.height);
  const choose = (code: string): void => {
    onClose();
    onChange(code);
  };

  return (
    <Sheet height={Infinity} title={title} onClose={onClose}>
      <View style={styles.search}>
        <SearchBox label="Search currencies" value={query} onChange={setQuery} />
      </View>
      <FlashList
        data={findCurrencies(query, value)}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name } }) => (
          <RadioRow title={code} detail={name} isOn={code === value} onPress={() => choose(code)} />
        )}
        ListEmptyComponent={
          <Row ink="muted" title="No currency matches. Try its code or country." />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingBottom: space.sm },
});

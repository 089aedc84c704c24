import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findCurrencies } from '@/core/logic/money/findCurrencies';
import { space } from '@/theme/scales';

import { RadioRow } from '../controls/RadioRow';
import { SearchBox } from '../controls/SearchBox';
import { Row } from '../layout/Row';

import type { PickerProps } from './ChoiceSheet';
import { Sheet } from './Sheet';

export function CurrencySheet({ title, value, onChange, onClose }: PickerProps<string>): ReactNode {
  const [query, setQuery] = useState('');
  const choose = (code: string): void => {
    onClose();
    onChange(code);
  };

  return (
    <Sheet isTall title={title} onClose={onClose}>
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
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingBottom: space.sm },
});

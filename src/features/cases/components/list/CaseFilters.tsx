import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chips } from '@/components/controls/Chips';
import { choicesOf, type Choice } from '@/components/controls/choices';
import { SearchBox } from '@/components/controls/SearchBox';
import { CASE_STATUS_LABELS, caseSchema } from '@/core/models/Case';
import { useUi } from '@/hooks/useRuntime';
import type { CaseFilter } from '@/store/appStore';
import { space } from '@/theme/scales';

const STATUSES: Choice<CaseFilter['status']>[] = [
  { value: 'all', label: 'All' },
  ...choicesOf(caseSchema.shape.status.options, CASE_STATUS_LABELS),
];

export function CaseFilters(): ReactNode {
  const filter = useUi((state) => state.caseFilter);
  const filterCases = useUi((state) => state.filterCases);
  return (
    <View style={styles.filters}>
      <SearchBox
        label="Search cases and evidence"
        value={filter.query}
        onChange={(query) => filterCases({ query })}
      />
      <Chips
        label="Show"
        choices={STATUSES}
        value={filter.status}
        onChange={(status) => filterCases({ status })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, marginBottom: -space.xs },
});

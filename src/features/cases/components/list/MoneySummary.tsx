import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Sum } from '@/components/ui/Sum';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/core/logic/money/formatMoney';
import type { CurrencyTotal } from '@/core/logic/money/totals';
import { useLocale } from '@/hooks/useLocale';
import type { Ink } from '@/theme/palette';
import { space } from '@/theme/scales';

interface ColumnProps {
  title: string;
  ink: Ink;
  totals: readonly CurrencyTotal[];
  sum: 'owedMinor' | 'wonBackMinor';
}

function Column({ title, ink, totals, sum }: ColumnProps): ReactNode {
  const { tag } = useLocale();
  const shown = totals.filter((total) => total[sum] > 0);
  if (shown.length === 0) return null;

  return (
    <View accessible style={styles.column}>
      <Text variant="small" ink="muted">
        {title}
      </Text>
      {shown.map((total) => (
        <Sum key={total.currency} variant={totals.length > 1 ? 'heading' : 'title'} ink={ink}>
          {formatMoney(total[sum], total.currency, tag)}
        </Sum>
      ))}
    </View>
  );
}

export function MoneySummary({ totals }: { totals: readonly CurrencyTotal[] }): ReactNode {
  if (totals.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Column title="Still owed to you" ink="text" totals={totals} sum="owedMinor" />
      <Column title="Won back" ink="accent" totals={totals} sum="wonBackMinor" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: space.inner,
  },
  column: { maxWidth: '100%' },
});

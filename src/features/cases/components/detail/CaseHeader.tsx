import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TopBar } from '@/components/layout/TopBar';
import { Text } from '@/components/ui/Text';
import { formatNearDay } from '@/core/logic/dates/formatDate';
import { joinFacts } from '@/core/logic/text/wording';
import { CASE_TYPE_LABELS } from '@/core/models/Case';
import { NextStepStrip } from '@/features/nextSteps/components/NextStepStrip';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useNow } from '@/hooks/useRuntime';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { space } from '@/theme/scales';

import { CaseAmount } from '../CaseAmount';

import { CaseActions } from './CaseActions';
import { StatusSelector } from './StatusSelector';

const LONG_TITLE = 40;

export function CaseHeader(): ReactNode {
  const { claim, balance } = useCurrentCase();
  const { title, company, type, reference, currency, deadline } = claim;
  const { isShort, isSplit } = useWindowLayout();
  const now = useNow();
  const due = deadline && `Deadline ${formatNearDay(deadline, now)}`;
  const facts = isShort
    ? joinFacts(reference, company, due)
    : joinFacts(company, CASE_TYPE_LABELS[type], reference, due);

  return (
    <>
      <TopBar
        exit={isSplit ? 'none' : 'back'}
        title={isShort ? title : undefined}
        actions={<CaseActions />}
      />
      <View style={styles.header}>
        {!isShort && (
          <Text
            role="heading"
            variant={title.length > LONG_TITLE ? 'heading' : 'title'}
            numberOfLines={3}
          >
            {title}
          </Text>
        )}
        {facts !== '' && (
          <Text variant="small" ink="muted" numberOfLines={isShort ? 1 : 2}>
            {facts}
          </Text>
        )}
        <View style={styles.summary}>
          <CaseAmount
            variant={isShort ? 'heading' : 'display'}
            balance={balance}
            currency={currency}
          />
          <StatusSelector />
          <View style={isShort ? styles.stripBeside : styles.stripBelow}>
            <NextStepStrip />
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
    marginTop: space.xs,
  },
  stripBelow: { width: '100%' },
  stripBeside: { flexGrow: 1, flexBasis: 260 },
});

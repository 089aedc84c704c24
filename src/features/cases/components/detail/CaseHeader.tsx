import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TopBar } from '@/components/layout/TopBar';
import { Text } from '@/components/ui/Text';
import { joinFacts } from '@/core/logic/text/wording';
import { CASE_TYPE_LABELS } from '@/core/models/Case';
import { NextStepStrip } from '@/features/nextSteps/components/NextStepStrip';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { space } from '@/theme/scales';

import { useCurrentCase } from '../../hooks/useCurrentCase';
import { CaseAmount } from '../CaseAmount';

import { CaseActions } from './CaseActions';
import { StatusSelector } from './StatusSelector';

const LONG_TITLE = 40;

export function CaseHeader(): ReactNode {
  const { claim, balance } = useCurrentCase();
  const { title, company, type, reference, currency } = claim;
  const { isShort } = useWindowLayout();

  return (
    <>
      <TopBar title={isShort ? title : undefined} actions={<CaseActions />} />
      <View style={styles.header}>
        {!isShort && (
          <View>
            <Text
              role="heading"
              variant={title.length > LONG_TITLE ? 'heading' : 'title'}
              numberOfLines={3}
            >
              {title}
            </Text>
            <Text variant="small" ink="muted" numberOfLines={2}>
              {joinFacts(company, CASE_TYPE_LABELS[type], reference)}
            </Text>
          </View>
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
  header: { gap: space.xs, paddingHorizontal: space.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
  stripBelow: { width: '100%' },
  stripBeside: { flexGrow: 1, flexBasis: 260 },
});

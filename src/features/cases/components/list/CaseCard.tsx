import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/controls/Tappable';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { CASE_STATUS_LABELS, CASE_TYPE_LABELS } from '@/core/models/Case';
import type { ListedCase } from '@/core/operations/cases/listCases';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { CASE_EMBLEMS, STATUS_HUES } from '../../caseLooks';
import { CaseAmount } from '../CaseAmount';

import { DueLine } from './DueLine';
import { EvidenceMatchLine } from './EvidenceMatchLine';

const RING = 2;

interface Props {
  listed: ListedCase;
  query: string;
  isOpen?: boolean;
  onPress(): void;
}

export function CaseCard({ listed, query, isOpen = false, onPress }: Props): ReactNode {
  const { id, title, type, company, currency, status, balance, due } = listed;
  const { isNarrow } = useWindowLayout();
  const palette = usePalette();
  const colours = {
    backgroundColor: palette.card,
    borderColor: isOpen ? palette.accent : palette.card,
  };
  const amount = <CaseAmount variant="strong" balance={balance} currency={currency} />;

  return (
    <Tappable aria-selected={isOpen} onPress={onPress} style={[styles.card, colours]}>
      <View style={styles.line}>
        <IconTile {...CASE_EMBLEMS[type]} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" ink="muted" numberOfLines={1}>
            {company ?? CASE_TYPE_LABELS[type]}
          </Text>
          {isNarrow && amount}
        </View>
        {!isNarrow && amount}
      </View>
      <View style={styles.line}>
        <DueLine due={due} />
        <Pill label={CASE_STATUS_LABELS[status]} hue={STATUS_HUES[status]} />
      </View>
      {query !== '' && <EvidenceMatchLine key={id} caseId={id} query={query} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.inner,
    padding: space.md - RING,
    borderWidth: RING,
    borderRadius: corner.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  words: { flex: 1 },
});

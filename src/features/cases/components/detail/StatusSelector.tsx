import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { choicesOf } from '@/components/controls/choices';
import { Tappable } from '@/components/controls/Tappable';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CASE_STATUS_LABELS, caseSchema } from '@/core/models/Case';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useDisclosure } from '@/hooks/useDisclosure';
import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { STATUS_HUES } from '../../caseLooks';
import { useChangeStatus } from '../../hooks/useChangeStatus';

const STATUSES = choicesOf(caseSchema.shape.status.options, CASE_STATUS_LABELS);

export function StatusSelector(): ReactNode {
  const { status } = useCurrentCase().claim;
  const change = useChangeStatus();
  const sheet = useDisclosure();
  const label = CASE_STATUS_LABELS[status];
  const hue = STATUS_HUES[status];
  const backgroundColor = usePalette().tint[hue];

  return (
    <>
      <Tappable aria-label={`Status: ${label}`} onPress={sheet.open} style={styles.target}>
        <View style={[styles.pill, { backgroundColor }]}>
          <Text variant="strong" ink={hue}>
            {label}
          </Text>
          <Icon name="chevron-down" ink={hue} size={18} />
        </View>
      </Tappable>
      {sheet.isOpen && (
        <ChoiceSheet
          title="Status"
          choices={STATUSES}
          value={status}
          onChange={change.run}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: corner.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingStart: space.md,
    paddingEnd: space.inner,
    borderRadius: corner.pill,
  },
});

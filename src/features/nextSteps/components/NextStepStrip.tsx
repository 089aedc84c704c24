import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '@/components/controls/Tappable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatShortDay } from '@/core/logic/dates/formatDate';
import { nextStepOf, type NextStep } from '@/core/logic/nextSteps/ladder';
import { useCurrentCase } from '@/features/cases/hooks/useCurrentCase';
import { useNow } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';
import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

function describe(step: NextStep, now: Date): string {
  switch (step.kind) {
    case 'write':
      return `Next: ${step.rung.title.toLowerCase()}`;
    case 'wait':
      return `Next: wait for a reply until ${formatShortDay(step.until, now)}`;
    case 'chase':
      return 'Next: send your report and press for a decision';
    case 'resolve':
      return 'Next: resolve the case';
    case 'none':
      return 'Nothing left to do';
  }
}

export function NextStepStrip(): ReactNode {
  const opened = useCurrentCase();
  const now = useNow();
  const backgroundColor = usePalette().tint.teal;

  return (
    <Tappable
      accessibilityHint="Opens the next steps"
      onPress={() => router.navigate(routes.nextSteps(opened.claim.id))}
      style={[styles.strip, { backgroundColor }]}
    >
      <Icon name="flag-outline" ink="teal" size={20} />
      <Text variant="strong" ink="teal" style={styles.text}>
        {describe(nextStepOf(opened, now), now)}
      </Text>
      <Icon name="chevron-right" ink="teal" size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.xs,
    borderRadius: corner.field,
  },
  text: { flex: 1 },
});

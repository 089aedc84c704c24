import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '@/components/controls/Tappable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatShortDay } from '@/core/logic/dates/formatDate';
import { nextStepOf, type Progress } from '@/core/logic/nextSteps/ladder';
import type { TimeLimit } from '@/core/logic/nextSteps/timeLimits';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useNow } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';
import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { useTimeLimits } from '../hooks/useTimeLimits';

function describe(progress: Progress, limits: readonly TimeLimit[], now: Date): string {
  const step = nextStepOf(progress, now);
  const limitEnds = limits.find((limit) => limit.state === 'open')?.date;
  switch (step.kind) {
    case 'write':
      return `Next: ${step.rung.title.toLowerCase()}`;
    case 'wait':
      if (limitEnds && limitEnds <= step.until)
        return `Next: a time limit ends on ${formatShortDay(limitEnds, now)}`;
      return `Next: wait for a reply until ${formatShortDay(step.until, now)}`;
    case 'chase':
      return 'Next: send your report and press for a decision';
    case 'resolve':
      return 'Next: resolve the case';
    case 'none':
      return progress.balance?.outstandingMinor
        ? 'Record any money you got back'
        : 'Nothing left to do';
  }
}

export function NextStepStrip(): ReactNode {
  const opened = useCurrentCase();
  const limits = useTimeLimits();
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
        {describe(opened, limits, now)}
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
    paddingHorizontal: space.inner,
    paddingVertical: space.xs,
    borderRadius: corner.field,
  },
  text: { flex: 1 },
});

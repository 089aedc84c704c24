import { timeLimitsOf, type TimeLimit } from '@/core/logic/nextSteps/timeLimits';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useNow } from '@/hooks/useRuntime';

export function useTimeLimits(): TimeLimit[] {
  const { claim, entries, settings } = useCurrentCase();
  return timeLimitsOf(claim, entries, settings.region, useNow());
}

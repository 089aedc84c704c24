import type { ReactNode } from 'react';

import { dayOf, plusDays } from '@/core/logic/dates/days';
import type { Day } from '@/core/models/fields';
import { useNow } from '@/hooks/useRuntime';

import { Chips } from './Chips';

export function QuickDays(props: { value: Day | null; onChange(day: Day): void }): ReactNode {
  const today = dayOf(useNow());
  const choices = [
    { label: 'Tomorrow', value: plusDays(today, 1) },
    { label: 'In 3 days', value: plusDays(today, 3) },
    { label: 'In a week', value: plusDays(today, 7) },
  ];
  return <Chips {...props} label="Quick choices" choices={choices} />;
}

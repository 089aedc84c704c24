import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';

const PROBLEMS = {
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. What you had saved is still on this phone.',
  },
  unreadableDatabase: {
    title: 'Your cases could not be opened',
    message:
      'Nothing has been deleted. Check that the phone has free space and try again. Removing the app would remove your cases.',
  },
  newerDatabase: {
    title: 'Update Claimfolio',
    message: 'Your cases were saved by a newer version of the app. Update it to open them.',
  },
};

interface Props {
  problem: keyof typeof PROBLEMS;
  onRetry(): void;
}

export function ErrorScreen({ problem, onRetry }: Props): ReactNode {
  return (
    <Screen exit="none">
      <EmptyState isLarge icon="exclamation-thick" {...PROBLEMS[problem]}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

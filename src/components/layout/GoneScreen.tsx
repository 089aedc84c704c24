import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { routes } from '@/navigation/routes';

import { Button } from '../controls/Button';
import { EmptyState } from '../ui/EmptyState';

import { Screen } from './Screen';

/** For a link or a notification that leads to something that is not there. */
export function GoneScreen({ thing = 'page' }: { thing?: string }): ReactNode {
  return (
    <Screen>
      <EmptyState
        isLarge
        icon="help"
        title={`This ${thing} was not found`}
        message="It may have been deleted from this phone."
      >
        <Button label="Go to your cases" onPress={() => router.dismissTo(routes.cases)} />
      </EmptyState>
    </Screen>
  );
}

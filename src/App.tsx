import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Device } from '@/core/interfaces/Device';
import { AppShell } from '@/shell/AppShell';

const routeFiles = require.context('../app');

export function App({ device }: { device: Device }): ReactNode {
  return (
    <AppShell device={device}>
      <ExpoRoot context={routeFiles} />
    </AppShell>
  );
}

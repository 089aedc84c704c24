import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorScreen } from './ErrorScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return <ErrorScreen problem="crash" onRetry={retry} />;
}

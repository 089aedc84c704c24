import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Device } from '@/core/interfaces/Device';
import { LockGate } from '@/features/lock/components/LockGate';
import { RuntimeContext } from '@/hooks/useRuntime';
import { Themed } from '@/theme/Themed';
import { useBundledFonts } from '@/theme/useBundledFonts';

import { ErrorScreen } from './ErrorScreen';
import { OverlayHost } from './OverlayHost';
import { useStartup } from './useStartup';

void SplashScreen.preventAutoHideAsync();

export function AppShell({ device, children }: PropsWithChildren<{ device: Device }>): ReactNode {
  const { startup, retry } = useStartup(device);
  const isReady = useBundledFonts() && startup.status !== 'starting';
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <Themed>
          {startup.status === 'failed' && <ErrorScreen problem={startup.problem} onRetry={retry} />}
          {startup.status === 'running' && (
            <RuntimeContext value={startup.runtime}>
              <LockGate>
                <OverlayHost>{children}</OverlayHost>
              </LockGate>
            </RuntimeContext>
          )}
        </Themed>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

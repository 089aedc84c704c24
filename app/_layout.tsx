import { CrashScreen } from '@/shell/CrashScreen';
import { RootLayout } from '@/shell/RootLayout';

// Keeps the list under a screen that a link opens directly.
export const unstable_settings = { anchor: 'index' };

export const ErrorBoundary = CrashScreen;

export default RootLayout;

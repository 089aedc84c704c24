import { ScreenStack } from '@/navigation/ScreenStack';

// The router tells one case from another only when `[id]` is a route of its own in a stack.
export default ScreenStack;

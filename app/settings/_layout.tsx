import { ScreenStack } from '@/navigation/ScreenStack';

export default ScreenStack;

import { PromiseScreen } from '@/features/promises/screens/PromiseScreen';

export default PromiseScreen;

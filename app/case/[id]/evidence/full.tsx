import { FullViewScreen } from '@/features/evidence/screens/FullViewScreen';

export default FullViewScreen;

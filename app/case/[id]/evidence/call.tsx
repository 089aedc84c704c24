import { NewCallScreen } from '@/features/evidence/screens/NewCallScreen';

export default NewCallScreen;

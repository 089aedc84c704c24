import { NewTextScreen } from '@/features/evidence/screens/NewTextScreen';

export default NewTextScreen;

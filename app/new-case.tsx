import { NewCaseScreen } from '@/features/cases/screens/NewCaseScreen';

export default NewCaseScreen;

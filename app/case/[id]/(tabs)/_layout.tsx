import { CaseScreen } from '@/features/cases/screens/CaseScreen';

export default CaseScreen;

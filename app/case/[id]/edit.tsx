import { EditCaseScreen } from '@/features/cases/screens/EditCaseScreen';

export default EditCaseScreen;

import { CaseLayout } from '@/features/cases/screens/CaseLayout';

export const unstable_settings = { anchor: '(tabs)' };

export default CaseLayout;

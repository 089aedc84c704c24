import { PromisesTab } from '@/features/promises/screens/PromisesTab';

export default PromisesTab;

import { MoneyScreen } from '@/features/nextSteps/screens/MoneyScreen';

export default MoneyScreen;

import { PaymentScreen } from '@/features/nextSteps/screens/PaymentScreen';

export default PaymentScreen;

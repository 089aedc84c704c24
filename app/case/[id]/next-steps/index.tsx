import { NextStepsScreen } from '@/features/nextSteps/screens/NextStepsScreen';

export default NextStepsScreen;

import { MarkSentScreen } from '@/features/messages/screens/MarkSentScreen';

export default MarkSentScreen;

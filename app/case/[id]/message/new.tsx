import { NewMessageScreen } from '@/features/messages/screens/NewMessageScreen';

export default NewMessageScreen;

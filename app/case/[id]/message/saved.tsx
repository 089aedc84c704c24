import { SavedMessageScreen } from '@/features/messages/screens/SavedMessageScreen';

export default SavedMessageScreen;

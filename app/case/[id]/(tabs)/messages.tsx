import { MessagesTab } from '@/features/messages/screens/MessagesTab';

export default MessagesTab;

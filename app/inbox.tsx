import { InboxScreen } from '@/features/inbox/screens/InboxScreen';

export default InboxScreen;

import { RemindersTab } from '@/features/reminders/screens/RemindersTab';

export default RemindersTab;

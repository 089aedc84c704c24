import { ReminderScreen } from '@/features/reminders/screens/ReminderScreen';

export default ReminderScreen;

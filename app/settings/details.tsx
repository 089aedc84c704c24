import { YourDetailsScreen } from '@/features/settings/screens/YourDetailsScreen';

export default YourDetailsScreen;

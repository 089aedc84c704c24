import { HomeScreen } from '@/features/cases/screens/HomeScreen';

export default HomeScreen;

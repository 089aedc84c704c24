import { AboutScreen } from '@/features/settings/screens/AboutScreen';

export default AboutScreen;

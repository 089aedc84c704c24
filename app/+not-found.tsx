import { GoneScreen } from '@/components/layout/GoneScreen';

export default GoneScreen;

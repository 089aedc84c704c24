import { ImageScreen } from '@/features/evidence/screens/ImageScreen';

export default ImageScreen;

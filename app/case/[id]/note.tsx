import { NoteScreen } from '@/features/timeline/screens/NoteScreen';

export default NoteScreen;

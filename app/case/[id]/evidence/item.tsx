import { EvidenceScreen } from '@/features/evidence/screens/EvidenceScreen';

export default EvidenceScreen;

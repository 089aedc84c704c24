import { EvidenceTab } from '@/features/evidence/screens/EvidenceTab';

export default EvidenceTab;

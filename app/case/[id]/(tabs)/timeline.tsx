import { TimelineTab } from '@/features/timeline/screens/TimelineTab';

export default TimelineTab;

import { ReportScreen } from '@/features/report/screens/ReportScreen';

export default ReportScreen;

import { ExportScreen } from '../../screens/export/ExportScreen';

export const REPORT_ROUTES = [
  // { profileId }
  { name: 'Export', component: ExportScreen },
];

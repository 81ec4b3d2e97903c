import { AboutScreen } from '../../screens/account/AboutScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { ModelCreditsScreen } from '../../screens/account/ModelCreditsScreen';
import { PrivacyScreen } from '../../screens/account/PrivacyScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { AdminStaffScreen } from '../../screens/staff/admin/AdminStaffScreen';
import { StaffApplicationFormScreen } from '../../screens/staff/application/StaffApplicationFormScreen';
import { StaffApplicationScreen } from '../../screens/staff/application/StaffApplicationScreen';

export const ACCOUNT_ROUTES = [
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'About', component: AboutScreen },
  { name: 'ModelCredits', component: ModelCreditsScreen },
  { name: 'StaffApplication', component: StaffApplicationScreen },
  // { application? }, whose details fill the form
  { name: 'StaffApplicationForm', component: StaffApplicationFormScreen },
  { name: 'AdminStaff', component: AdminStaffScreen },
];

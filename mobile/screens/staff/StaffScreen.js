import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AdminHomeView } from './admin/AdminHomeView';
import { ApplicationStatusView } from './application/ApplicationStatusView';
import { StaffShortcuts } from './StaffShortcuts';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { joinDetails } from '../../locales/formatters';
import { selectUser } from '../../store/sessionSlice';
import { StaffQueueView } from '../consultations/StaffQueueView';
import { NotificationBell } from '../notifications/NotificationBell';

export function StaffScreen() {
  const { t } = useTranslation();
  const { displayName, role, staffKind, verified } = useSelector(selectUser);
  const isAdmin = role === 'admin';
  const isVerifiedStaff = role === 'staff' && verified;
  const subtitle = joinDetails([
    displayName,
    isAdmin && t('staff.admin.role'),
    isVerifiedStaff && t(`common.staffKinds.${staffKind}`),
  ]);
  return (
    <Screen
      header={
        <Header
          leading="none"
          title={t('staff.title')}
          subtitle={subtitle}
          actions={<NotificationBell />}
        >
          {isVerifiedStaff && <StaffShortcuts />}
        </Header>
      }
    >
      {isAdmin && <AdminHomeView />}
      {isVerifiedStaff && <StaffQueueView />}
      {!isAdmin && !isVerifiedStaff && <ApplicationStatusView />}
    </Screen>
  );
}

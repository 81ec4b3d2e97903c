import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplicationCard } from './ApplicationCard';
import { VerifiedStaffCard } from './VerifiedStaffCard';
import {
  useListStaffApplicationsInfiniteQuery,
  useListVerifiedStaffInfiniteQuery,
} from '../../../api/staffApi';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { HeaderTabs } from '../../../components/HeaderTabs';
import { PagedListBody } from '../../../components/PagedListBody';
import { Screen } from '../../../components/Screen';

function ApplicationList() {
  const { t } = useTranslation();
  return (
    <PagedListBody
      query={useListStaffApplicationsInfiniteQuery()}
      renderItem={({ item }) => <ApplicationCard application={item} />}
      emptyState={
        <EmptyState
          icon="shield-checkmark"
          title={t('staff.verification.noApplications.title')}
          message={t('staff.verification.noApplications.message')}
        />
      }
    />
  );
}

function VerifiedStaffList() {
  const { t } = useTranslation();
  return (
    <PagedListBody
      query={useListVerifiedStaffInfiniteQuery()}
      renderItem={({ item }) => <VerifiedStaffCard user={item} />}
      emptyState={
        <EmptyState
          icon="medkit"
          title={t('staff.verification.noStaff.title')}
          message={t('staff.verification.noStaff.message')}
        />
      }
    />
  );
}

export function AdminStaffScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('pending');
  const tabs = [
    { value: 'pending', label: t('staff.verification.pending') },
    { value: 'verified', label: t('staff.verification.verified') },
  ];
  return (
    <Screen
      header={
        <Header title={t('staff.verification.title')}>
          <HeaderTabs options={tabs} value={tab} onChange={setTab} />
        </Header>
      }
    >
      {tab === 'pending' ? <ApplicationList /> : <VerifiedStaffList />}
    </Screen>
  );
}

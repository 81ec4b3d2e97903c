import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsultationCard } from './ConsultationCard';
import { QueueCard } from './QueueCard';
import { usePollingOptions } from './usePollingOptions';
import {
  useGetDutyStatusQuery,
  useListAssignedConsultationsInfiniteQuery,
  useListQueuedConsultationsInfiniteQuery,
  useUpdateDutyStatusMutation,
} from '../../api/consultationsApi';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { PagedListBody } from '../../components/PagedListBody';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../components/toast';
import { useNow } from '../../components/useNow';
import { joinDetails } from '../../locales/formatters';

function DutySwitch({ dutyStatus }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [updateDutyStatus] = useUpdateDutyStatusMutation();
  const isOnDuty = Boolean(dutyStatus?.isOnDuty);
  return (
    <ListCard>
      <SwitchRow
        icon={isOnDuty ? 'notifications' : 'moon'}
        tone={isOnDuty ? 'success' : 'neutral'}
        title={t('consultations.queue.onDuty')}
        subtitle={t('consultations.queue.onDutyHint')}
        value={isOnDuty}
        disabled={!dutyStatus}
        onValueChange={(value) => updateDutyStatus({ isOnDuty: value }).unwrap().catch(showError)}
      />
    </ListCard>
  );
}

function StatusFilter({ dutyStatus, value, onChange }) {
  const { t } = useTranslation();
  const { assignedCount, unreadCount, waitingCount } = dutyStatus ?? {};
  const formatLabel = (status, count) =>
    joinDetails([t(`consultations.queue.${status}.label`), count]);
  const options = [
    { value: 'open', label: formatLabel('open', waitingCount) },
    {
      value: 'assigned',
      label: formatLabel('assigned', assignedCount),
      icon: unreadCount > 0 && 'mail-unread',
    },
    { value: 'closed', label: formatLabel('closed') },
  ];
  return (
    <ChipGroup
      label={t('consultations.queue.filter')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

/** A Screen's body for verified staff: the on-duty switch, the queue and their own consultations. */
export function StaffQueueView() {
  const { t } = useTranslation();
  const now = useNow();
  const [status, setStatus] = useState('open');
  const isQueue = status === 'open';
  const pollingOptions = usePollingOptions();
  const dutyQuery = useGetDutyStatusQuery(undefined, pollingOptions);
  const queueQuery = useListQueuedConsultationsInfiniteQuery(undefined, {
    ...pollingOptions,
    skip: !isQueue,
  });
  const ownQuery = useListAssignedConsultationsInfiniteQuery(status, {
    ...pollingOptions,
    skip: isQueue,
  });
  const query = isQueue ? queueQuery : ownQuery;

  function renderItem({ item }) {
    if (isQueue) return <QueueCard consultation={item} now={now} />;
    return <ConsultationCard consultation={item} now={now} isStaffView />;
  }

  return (
    <PagedListBody
      query={query}
      onRefresh={() => Promise.all([query.refetch(), dutyQuery.refetch()])}
      renderItem={renderItem}
      ListHeaderComponent={
        <Column gap="sm">
          <DutySwitch dutyStatus={dutyQuery.currentData} />
          <StatusFilter dutyStatus={dutyQuery.currentData} value={status} onChange={setStatus} />
        </Column>
      }
      emptyState={
        <EmptyState
          icon={isQueue ? 'checkmark-done' : 'chatbubbles'}
          title={t(`consultations.queue.${status}.emptyTitle`)}
          message={t(`consultations.queue.${status}.emptyMessage`)}
        />
      }
    />
  );
}

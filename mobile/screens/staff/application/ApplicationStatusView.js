import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ApplicationActions } from './ApplicationActions';
import { useGetOwnStaffApplicationQuery } from '../../../api/staffApi';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { formatInstant } from '../../../locales/formatters';
import { selectUser } from '../../../store/sessionSlice';
import { refreshSession } from '../../../store/sessionThunks';
import { CredentialList } from '../CredentialList';

const ARTWORK_BY_STATUS = {
  none: { icon: 'medkit', tone: 'primary' },
  pending: { icon: 'hourglass', tone: 'primary' },
  approved: { icon: 'shield-checkmark', tone: 'success' },
  rejected: { icon: 'document-text', tone: 'warning' },
  revoked: { icon: 'lock-closed', tone: 'warning' },
};

function ApplicationDetails({ application }) {
  const { t } = useTranslation();
  const { createdAt, fullName, licenceNumber, reason, staffKind, workplace } = application;
  return (
    <>
      {reason ? (
        <Card tone="warning" title={t('staff.fields.reason')}>
          <Text>{reason}</Text>
        </Card>
      ) : null}
      <Card title={t('staff.application.details')}>
        <CredentialList
          values={{
            staffKind: t(`common.staffKinds.${staffKind}`),
            fullName,
            workplace,
            licenceNumber,
            createdAt: formatInstant(t, createdAt, 'full'),
          }}
        />
      </Card>
    </>
  );
}

function ApplicationStatus({ application }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { verified } = useSelector(selectUser);
  const status = application?.status ?? (verified ? 'approved' : 'none');
  const isSessionStale = verified !== (status === 'approved');

  useEffect(() => {
    // Updates the tabs to match a decision. The automatic sync repeats a failed refresh.
    if (isSessionStale) dispatch(refreshSession()).catch(() => {});
  }, [dispatch, isSessionStale]);

  return (
    <>
      <EmptyState
        {...ARTWORK_BY_STATUS[status]}
        title={t(`staff.application.statuses.${status}.title`)}
        message={t(`staff.application.statuses.${status}.message`)}
      />
      {application && <ApplicationDetails application={application} />}
      {status !== 'approved' && <ApplicationActions application={application} status={status} />}
    </>
  );
}

/** A Screen body with the state of the user's staff application. */
export function ApplicationStatusView() {
  const query = useGetOwnStaffApplicationQuery();
  return (
    <ScrollBody onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ application }) => <ApplicationStatus application={application} />}
      </QueryState>
    </ScrollBody>
  );
}

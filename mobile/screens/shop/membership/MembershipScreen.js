import { useTranslation } from 'react-i18next';

import { MemberCard } from './MemberCard';
import {
  useGetMembershipQuery,
  useRequestMembershipMutation,
  useWithdrawMembershipRequestMutation,
} from '../../../api/shopApi';
import { ConfirmedActionButton } from '../../../components/ConfirmedActionButton';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { useSubmit } from '../../../components/form/useSubmit';
import { Header } from '../../../components/Header';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeader } from '../../../components/SectionHeader';
import { ChartSkeleton } from '../../../components/Skeleton';
import { useToast } from '../../../components/toast';
import { formatPhoneNumber } from '../../../locales/phoneFormatters';
import { BrowseShopButton } from '../BrowseShopButton';

const BENEFITS = [
  { name: 'prices', icon: 'pricetags', tone: 'carbs' },
  { name: 'lifetime', icon: 'infinite', tone: 'primary' },
  { name: 'family', icon: 'people', tone: 'insulin' },
];

function MembershipDetails({ membership }) {
  const { t } = useTranslation();
  return (
    <>
      <MemberCard membership={membership} />
      {membership?.status === 'requested' && (
        <Notice
          tone="warning"
          icon="call"
          message={t('shop.membership.waiting', {
            phone: formatPhoneNumber(membership.customer.phone),
          })}
        />
      )}
      <SectionHeader title={t('shop.membership.benefitsTitle')} />
      <ListCard>
        {BENEFITS.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            {...appearance}
            title={t(`shop.membership.benefits.${name}.title`)}
            subtitle={t(`shop.membership.benefits.${name}.message`)}
          />
        ))}
      </ListCard>
      {!membership && <Notice message={t('shop.membership.howItWorks')} />}
    </>
  );
}

function MembershipFooter({ membership }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [requestMembership] = useRequestMembershipMutation();
  const [withdrawRequest] = useWithdrawMembershipRequestMutation();

  const [submitRequest, submitState] = useSubmit(async () => {
    await requestMembership().unwrap();
    showSuccess(t('shop.membership.requestSent'));
  });

  if (!membership) {
    return (
      <SubmitFooter
        label={t('shop.membership.request')}
        state={submitState}
        onPress={submitRequest}
      />
    );
  }
  if (membership.status === 'active') return <BrowseShopButton />;
  return (
    <ConfirmedActionButton
      variant="tinted"
      tone="neutral"
      label={t('shop.membership.withdraw')}
      confirmation={{
        title: t('shop.membership.withdrawTitle'),
        message: t('shop.membership.withdrawMessage'),
        cancelLabel: t('shop.notNow'),
      }}
      successMessage={t('shop.membership.withdrawn')}
      runAction={() => withdrawRequest().unwrap()}
    />
  );
}

export function MembershipScreen() {
  const { t } = useTranslation();
  const query = useGetMembershipQuery();
  return (
    <Screen
      header={<Header title={t('shop.membership.title')} />}
      footer={query.currentData && <MembershipFooter membership={query.currentData.membership} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<ChartSkeleton />}>
          {({ membership }) => <MembershipDetails membership={membership} />}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatStaffName } from './careFormatters';
import { ClinicCard } from './ClinicCard';
import { EndPlanButton } from './EndPlanButton';
import { PlanOverview } from './PlanOverview';
import { PlanTimeline } from './PlanTimeline';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { RoleBadge } from '../../components/RoleBadge';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ChartSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { findActivePlan } from '../../domain/carePlans';
import { isOwnProfile } from '../../domain/profiles';
import { useProfile } from '../../store/profileHooks';
import { useCarePlans } from '../../store/useCarePlans';

function NoPlanState({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="calendar" title={t('care.noPlan.title')} message={t('care.noPlan.message')}>
      {isOwnProfile(profile) && (
        <Button
          icon="chatbubbles"
          label={t('home.askCareTeam.title')}
          onPress={() => navigation.navigate('Consultations')}
        />
      )}
    </EmptyState>
  );
}

function ActivePlan({ plan, profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const staffName = formatStaffName(t, plan.staff);
  return (
    <PlanOverview plan={plan}>
      <ListRow
        accessible
        leading={<Avatar name={staffName} size={38} />}
        title={staffName}
        subtitle={t('care.leadsPlan')}
        trailing={<RoleBadge staffKind={plan.staff?.staffKind} />}
      />
      {isOwnProfile(profile) && !profile.shareLogWithCareTeam && (
        <ListRow
          icon="eye-off"
          tone="warning"
          title={t('care.logNotShared.title')}
          subtitle={t('care.logNotShared.familyHint')}
          onPress={() => navigation.navigate('Privacy')}
        />
      )}
    </PlanOverview>
  );
}

function EndedPlanCard({ plan }) {
  const { t } = useTranslation();
  return (
    <Card title={t('care.earlierPlan')} subtitle={formatStaffName(t, plan.staff)}>
      {plan.notes ? <Text selectable>{plan.notes}</Text> : null}
      <PlanTimeline plan={plan} />
    </Card>
  );
}

function PlanList({ plans, profile }) {
  const { t } = useTranslation();
  const activePlan = findActivePlan(plans);
  return (
    <>
      {activePlan ? (
        <ActivePlan plan={activePlan} profile={profile} />
      ) : (
        <NoPlanState profile={profile} />
      )}
      <ClinicCard />
      {activePlan && isOwnProfile(profile) && (
        <EndPlanButton planId={activePlan.id} message={t('care.end.familyMessage')} />
      )}
      {plans
        .filter((plan) => plan !== activePlan)
        .map((plan) => (
          <EndedPlanCard key={plan.id} plan={plan} />
        ))}
    </>
  );
}

export function CarePlanScreen({ route }) {
  const { t } = useTranslation();
  const profile = useProfile(route.params.profileId);
  const plansQuery = useCarePlans(profile.id);
  return (
    <Screen header={<Header title={t('care.title')} subtitle={profile.name} />}>
      <ScrollBody onRefresh={() => plansQuery.refetch().unwrap()}>
        <QueryState query={plansQuery} skeleton={<ChartSkeleton />}>
          {(plans) => <PlanList plans={plans} profile={profile} />}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { PlanStatusCard } from './PlanStatusCard';
import { PlanTimeline } from './PlanTimeline';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';

/** An active plan as both sides see it. `children` are further rows below the interval. */
export function PlanOverview({ plan, onEditNotes, children }) {
  const { t } = useTranslation();
  return (
    <>
      <PlanStatusCard plan={plan} />
      <ListCard>
        <ListRow
          accessible
          icon="repeat"
          title={t('care.everyMonths', { count: plan.intervalMonths })}
          subtitle={t('care.interval')}
        />
        {children}
      </ListCard>
      {plan.notes ? (
        <Card title={t('care.goals')}>
          <Text selectable>{plan.notes}</Text>
        </Card>
      ) : null}
      <Card title={t('care.timeline.title')}>
        <PlanTimeline plan={plan} onEditNotes={onEditNotes} />
      </Card>
    </>
  );
}

import { renderCaution, renderEmptyMessage, renderFacts, renderSection } from './layout';
import { markup } from '../../../domain/reports/markup';
import { formatDay, formatInstant, joinDetails } from '../../../locales/formatters';
import { formatStaffName } from '../../care/careFormatters';

function renderEvent(title, notes) {
  return markup`<div class="event"><b>${title}</b><p class="note">${notes}</p></div>`;
}

function renderFollowUp(t, { status, doneAt, dueDate, notes }) {
  const date = doneAt ? formatInstant(t, doneAt, 'full') : formatDay(t, dueDate, 'full');
  return renderEvent(joinDetails([date, t(`care.timeline.events.${status}`)]), notes);
}

function renderPlan(t, plan) {
  const { staff, endDate } = plan;
  const staffKind = staff?.staffKind && t(`common.staffKinds.${staff.staffKind}`);
  const facts = renderFacts([
    [t('care.leadsPlan'), joinDetails([formatStaffName(t, staff), staffKind])],
    [t('care.timeline.events.started'), formatDay(t, plan.intensiveStart, 'full')],
    [t('care.interval'), t('care.everyMonths', { count: plan.intervalMonths })],
    endDate
      ? [t('care.timeline.events.ended'), formatDay(t, endDate, 'full')]
      : [t('care.nextFollowUp'), formatDay(t, plan.nextFollowUp, 'full')],
  ]);
  return [
    markup`<div class="panel heading">
      <h3>${t(`reports.record.plans.phases.${plan.phase}`)}</h3>${facts}
    </div>`,
    plan.notes && renderEvent(t('care.goals'), plan.notes),
    plan.followUps.map((followUp) => renderFollowUp(t, followUp)),
  ];
}

/** Says why the result of useCarePlans may be incomplete, or returns null if it is current. */
export function formatCarePlansWarning(t, { currentData, error }) {
  if (!currentData) return t('reports.record.plans.unavailable');
  return error ? t('reports.record.plans.stale') : null;
}

export function renderCarePlans({ t, carePlansQuery }) {
  const plans = carePlansQuery.currentData;
  const warning = formatCarePlansWarning(t, carePlansQuery);
  const subtitle = t('reports.record.plans.subtitle');
  return renderSection({ title: t('reports.record.plans.title'), subtitle, canSplit: true }, [
    warning && renderCaution(warning),
    plans?.length === 0 && renderEmptyMessage(t('reports.record.plans.empty')),
    plans?.map((plan) => renderPlan(t, plan)),
  ]);
}

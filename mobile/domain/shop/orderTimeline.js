import { ORDER_STATUSES } from './limits';

/** Returns the order's steps as `{ status, time }`. `time` is null for a step still to come. */
export function buildOrderTimeline(order) {
  const steps = ORDER_STATUSES.map((status) => ({
    status,
    time: status === 'requested' ? order.createdAt : order[`${status}At`],
  }));
  if (order.status === 'cancelled') return steps.filter(({ time }) => time);
  return steps.filter(
    ({ status }) => status !== 'cancelled' && (status !== 'shipped' || order.requiresShipping),
  );
}

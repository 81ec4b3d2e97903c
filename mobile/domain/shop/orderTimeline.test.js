import { buildOrderTimeline } from './orderTimeline';

const ORDER = {
  status: 'confirmed',
  requiresShipping: true,
  createdAt: '2026-01-05T08:00:00Z',
  confirmedAt: '2026-01-06T08:00:00Z',
  paidAt: null,
  shippedAt: null,
  completedAt: null,
  cancelledAt: null,
};

const listStatuses = (order) => buildOrderTimeline(order).map(({ status }) => status);

test('dates only the steps that have happened', () => {
  const times = buildOrderTimeline(ORDER).map(({ time }) => time);

  expect(times).toEqual([ORDER.createdAt, ORDER.confirmedAt, null, null, null]);
});

test('has no shipping step if nothing ships', () => {
  expect(listStatuses({ ...ORDER, requiresShipping: false })).toEqual([
    'requested',
    'confirmed',
    'paid',
    'completed',
  ]);
});

test('ends at a cancellation', () => {
  const order = { ...ORDER, status: 'cancelled', cancelledAt: '2026-01-07T08:00:00Z' };

  expect(listStatuses(order)).toEqual(['requested', 'confirmed', 'cancelled']);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { en } from '../../locales/en';
import { getFieldSchema } from '../../test/openApi';
import { renderApp, TEST_NOW } from '../../test/renderApp';

async function renderWithNotification(overrides, screenName = 'Notifications') {
  const notification = {
    id: '1',
    kind: 'staffRejected',
    routeName: 'StaffApplication',
    routeParams: {},
    eventCount: 1,
    isRead: false,
    occurredAt: TEST_NOW.toISOString(),
    ...overrides,
  };
  function markRead() {
    notification.isRead = true;
  }
  function getUnread() {
    const latest = notification.isRead ? [] : [notification];
    return { unreadCount: latest.length, latest };
  }
  await renderApp({
    screenName,
    routes: {
      'GET /notifications': () => ({ results: [notification], nextCursor: null }),
      'GET /notifications/unread': getUnread,
      'POST /notifications/1/read': markRead,
      'POST /notifications/read-all': markRead,
    },
  });
  return notification;
}

test('every kind that the server sends has a text', () => {
  const serverKinds = getFieldSchema('Notification', 'kind').enum;

  expect(Object.keys(en.notifications.kinds)).toEqual([...serverKinds, 'unknown']);
});

test.each([
  [{ kind: 'consultationMessage', eventCount: 3 }, '3 new messages'],
  [{ kind: 'kindOfNewerServer' }, 'There’s something new'],
])('%j is titled %j', async (overrides, expectedTitle) => {
  await renderWithNotification(overrides);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('a notification opens its subject', async () => {
  await renderWithNotification();

  fireEvent.press(await screen.findByRole('button', { name: /Application not approved/ }));

  expect(await screen.findByRole('heading', { name: 'Staff application' })).toBeVisible();
});

test('opening the subject directly marks its notification read', async () => {
  const notification = await renderWithNotification({}, 'StaffApplication');

  await waitFor(() => expect(notification.isRead).toBe(true));
});

test('marking all as read removes the unread count', async () => {
  await renderWithNotification();
  await screen.findByText('1 unread');

  fireEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(screen.queryByText('1 unread')).not.toBeOnTheScreen());
});

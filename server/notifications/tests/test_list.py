from accounts.tests.factories import UserFactory
from core.tests.helpers import create_client
from notifications.tests.factories import NotificationFactory


def get_unread_count(user):
    return create_client(user).get("/notifications/unread").json()["unreadCount"]


def list_notifications(user):
    return create_client(user).get("/notifications").json()["results"]


def test_list_has_only_own_notifications_newest_first():
    older, newer = NotificationFactory.create_batch(2, user=UserFactory())
    NotificationFactory()

    assert [item["id"] for item in list_notifications(older.user)] == [str(newer.id), str(older.id)]


def test_route_params_keep_their_keys():
    notification = NotificationFactory(route_params={"orderId": "7"})

    assert list_notifications(notification.user)[0]["routeParams"] == {"orderId": "7"}


def test_reading_one_leaves_the_others_unread():
    notification, *_ = NotificationFactory.create_batch(3, user=UserFactory())

    create_client(notification.user).post(f"/notifications/{notification.id}/read")

    assert get_unread_count(notification.user) == 2


def test_reading_all_affects_only_the_user():
    user, other_user = (notification.user for notification in NotificationFactory.create_batch(2))

    create_client(user).post("/notifications/read-all")

    assert (get_unread_count(user), get_unread_count(other_user)) == (0, 1)

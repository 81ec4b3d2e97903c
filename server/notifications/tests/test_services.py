from accounts.tests.factories import UserFactory
from notifications.services import notify_operator, notify_users


def test_stores_notification_after_commit(django_capture_on_commit_callbacks):
    user = UserFactory()

    with django_capture_on_commit_callbacks(execute=True):
        notify_users(users=[user], kind="orderPaid", route_name="Orders")

    assert user.notifications.get().kind == "orderPaid"


def test_mails_operator_after_commit(django_capture_on_commit_callbacks, mailoutbox):
    with django_capture_on_commit_callbacks(execute=True):
        notify_operator(subject="New order", message="Open the app.")

    assert mailoutbox[0].to == ["operator@example.com"]

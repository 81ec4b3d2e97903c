from collections.abc import Iterable
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from notifications.models import Notification
from notifications.tasks import send_operator_mail, send_push_message

# While a notification is unread, its further events are pushed at most this often.
MIN_PUSH_INTERVAL = timedelta(minutes=2)


def notify_users(
    *, users: Iterable[User], kind: str, route_name: str, route_params: dict[str, str] | None = None
) -> None:
    """Stores and pushes a notification after commit. A failure is logged, not raised."""
    subject = {
        "kind": Notification.Kind(kind),
        "route_name": route_name,
        "route_params": route_params or {},
    }
    recipients = {user for user in users if user.is_active}

    def deliver_notifications() -> None:
        # Everything is stored first, so that an unreachable broker loses only the pushes.
        notifications = [record_event(user=user, **subject) for user in recipients]
        for notification, is_push_due in notifications:
            if is_push_due:
                send_push_message.delay(str(notification.id))

    transaction.on_commit(deliver_notifications, robust=True)


def notify_operator(*, subject: str, message: str) -> None:
    """Mails OPERATOR_EMAIL after commit. A failure is logged, not raised."""
    transaction.on_commit(lambda: send_operator_mail.delay(subject, message), robust=True)


@transaction.atomic
def record_event(*, user: User, **subject: object) -> tuple[Notification, bool]:
    """Returns the user's one notification for `subject`, and whether a push is due."""
    notification, is_created = Notification.objects.select_for_update().get_or_create(
        defaults=None, user=user, **subject
    )
    if is_created:
        return notification, True
    now = timezone.now()
    is_push_due = notification.is_read or now - notification.pushed_at >= MIN_PUSH_INTERVAL
    notification.event_count = 1 if notification.is_read else notification.event_count + 1
    notification.is_read = False
    notification.occurred_at = now
    if is_push_due:
        notification.pushed_at = now
    notification.save()
    return notification, is_push_due

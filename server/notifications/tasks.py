import logging

from celery import shared_task
from django.conf import settings
from django.core.mail import send_mail

from core.gateway import DeliveryError
from notifications.models import Notification
from notifications.push import PushMessage, get_push_sender
from notifications.push_texts import PUSH_TEXTS

logger = logging.getLogger(__name__)


@shared_task
def send_push_message(notification_id: str) -> None:
    notification = Notification.objects.select_related("user").filter(id=notification_id).first()
    if notification is None:
        return
    message = PushMessage(
        user_id=str(notification.user_id),
        phone=notification.user.phone,
        text=PUSH_TEXTS[notification.user.language][notification.kind],
        route_name=notification.route_name,
        route_params=notification.route_params,
    )
    try:
        get_push_sender().send_message(message)
    except DeliveryError as error:
        logger.warning("Notification %s was not pushed: %s", notification_id, error)


# smtplib's exceptions are subclasses of OSError.
@shared_task(autoretry_for=[OSError], retry_backoff=60, max_retries=5)
def send_operator_mail(subject: str, message: str) -> None:
    single_line_subject = " ".join(subject.split())
    send_mail(f"[Isletta] {single_line_subject}", message, None, [settings.OPERATOR_EMAIL])

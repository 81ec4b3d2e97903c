from contextlib import suppress
from datetime import timedelta
from unittest.mock import Mock

import httpx
import pytest
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.tests.factories import UserFactory
from dev import fake_push
from notifications.models import Notification
from notifications.push_texts import PUSH_TEXTS
from notifications.services import notify_operator, notify_users
from notifications.tasks import send_operator_mail, send_push_message

GATEWAY_URL = "http://127.0.0.1/push"


@pytest.fixture
def notify_of_message(django_capture_on_commit_callbacks):
    fake_push.outbox.clear()

    def send_notification(*users, consultation_id="1"):
        with django_capture_on_commit_callbacks(execute=True):
            notify_users(
                users=users,
                kind="consultationMessage",
                route_name="Consultation",
                route_params={"consultationId": consultation_id},
            )

    return send_notification


@pytest.fixture
def gateway_post(settings, monkeypatch):
    settings.PUSH_SENDER = "notifications.push.GatewayPushSender"
    settings.PUSH_GATEWAY_URL = GATEWAY_URL
    settings.PUSH_GATEWAY_TOKEN = "secret"
    post = Mock()
    monkeypatch.setattr(httpx, "post", post)
    return post


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "You have a new message."), ("zh-CN", "你有一条新消息。")],
)
def test_push_is_in_the_language_of_the_user(notify_of_message, language, expected_text):
    notify_of_message(UserFactory(language=language))

    assert [message.text for message in fake_push.outbox] == [expected_text]


@pytest.mark.parametrize("language", User.Language.values)
def test_every_kind_has_a_push_text(language):
    assert set(PUSH_TEXTS[language]) == set(Notification.Kind.values)


def test_burst_of_messages_is_one_notification(notify_of_message):
    user = UserFactory()

    for _ in range(5):
        notify_of_message(user)

    assert user.notifications.get().event_count == 5


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(100, 1), (130, 2)])
def test_unread_notification_is_pushed_again_after_two_minutes(
    notify_of_message, time_machine, delay_seconds, expected_count
):
    user = UserFactory()
    notify_of_message(user)
    time_machine.move_to(timezone.now() + timedelta(seconds=delay_seconds))

    notify_of_message(user)

    assert len(fake_push.outbox) == expected_count


def test_event_after_reading_starts_a_new_count(notify_of_message):
    user = UserFactory()
    notify_of_message(user)
    user.notifications.update(is_read=True)

    notify_of_message(user)

    assert list(user.notifications.values_list("is_read", "event_count")) == [(False, 1)]


def test_each_consultation_has_its_own_notification(notify_of_message):
    user = UserFactory()

    notify_of_message(user, consultation_id="1")
    notify_of_message(user, consultation_id="2")

    assert user.notifications.count() == 2


def test_inactive_user_is_not_notified(notify_of_message):
    notify_of_message(UserFactory(is_active=False))

    assert not Notification.objects.exists()


def test_rolled_back_action_notifies_nobody(django_capture_on_commit_callbacks):
    with (
        django_capture_on_commit_callbacks() as callbacks,
        suppress(ValueError),
        transaction.atomic(),
    ):
        notify_users(users=[UserFactory()], kind="orderPaid", route_name="Orders")
        raise ValueError

    assert callbacks == []


def test_unreachable_broker_leaves_every_notification_listed(notify_of_message, monkeypatch):
    monkeypatch.setattr(send_push_message, "delay", Mock(side_effect=ConnectionError))

    notify_of_message(*UserFactory.create_batch(2))

    assert Notification.objects.count() == 2


def test_gateway_receives_json(notify_of_message, gateway_post):
    user = UserFactory(phone="+8613800138000")

    notify_of_message(user)

    gateway_post.assert_called_once_with(
        GATEWAY_URL,
        json={
            "userId": str(user.id),
            "phone": "+8613800138000",
            "text": "You have a new message.",
            "data": {"routeName": "Consultation", "routeParams": {"consultationId": "1"}},
        },
        headers={"Authorization": "Bearer secret"},
        timeout=8,
    )


def test_gateway_failure_is_logged(notify_of_message, gateway_post, caplog):
    caplog.set_level("WARNING")
    gateway_post.return_value = httpx.Response(500, request=httpx.Request("POST", GATEWAY_URL))

    notify_of_message(UserFactory())

    assert "was not pushed" in caplog.text


def test_nothing_is_posted_without_a_gateway_url(notify_of_message, gateway_post, settings):
    settings.PUSH_GATEWAY_URL = ""

    notify_of_message(UserFactory())

    gateway_post.assert_not_called()


def test_operator_mail_has_a_single_line_subject(django_capture_on_commit_callbacks, mailoutbox):
    with django_capture_on_commit_callbacks(execute=True):
        notify_operator(subject="New\r\norder", message="Open the app.")

    assert [(mail.to, mail.subject) for mail in mailoutbox] == [
        (["operator@example.com"], "[Isletta] New order")
    ]


def test_operator_mail_failure_is_logged(django_capture_on_commit_callbacks, monkeypatch, caplog):
    monkeypatch.setattr(send_operator_mail, "delay", Mock(side_effect=ConnectionError("refused")))

    with django_capture_on_commit_callbacks(execute=True):
        notify_operator(subject="New order", message="Open the app.")

    assert "refused" in caplog.text

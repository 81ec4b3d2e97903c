import uuid
from concurrent.futures import ThreadPoolExecutor, wait
from functools import partial

import pytest
from django.db import transaction

from consultations.messages import send_message
from consultations.tasks import notify_unread_message
from consultations.tests.helpers import post_action, post_message, put_read_position
from core.tests.helpers import create_client, run_concurrently
from notifications.models import Notification


def get_page(consultation, after=0):
    path = f"/consultations/{consultation.id}/messages"
    return create_client(consultation.profile.owner_user).get(path, {"after": after}).json()


def list_texts(consultation, after=0):
    return [message["text"] for message in get_page(consultation, after)["messages"]]


def get_unread_count(consultation, user):
    return create_client(user).get(f"/consultations/{consultation.id}").json()["unreadCount"]


def test_lists_messages_after_last_id(consultation, owner):
    for text in ["First", "Second", "Third"]:
        post_message(consultation, owner, text=text)

    assert list_texts(consultation, after=1) == ["Second", "Third"]


def test_id_beyond_the_integer_column_lists_nothing(consultation):
    assert list_texts(consultation, after=10**30) == []


@pytest.mark.parametrize(("after", "has_more"), [(0, True), (1, False)])
def test_page_reports_further_messages(monkeypatch, consultation, owner, after, has_more):
    monkeypatch.setattr("consultations.views.MESSAGE_PAGE_SIZE", 2)
    for _ in range(3):
        post_message(consultation, owner)

    assert get_page(consultation, after)["hasMore"] == has_more


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_store_one_message(consultation, owner):
    send_request = partial(post_message, consultation, owner, clientId=uuid.uuid4())

    responses = run_concurrently([send_request] * 4)

    assert [response.json()["id"] for response in responses] == [1, 1, 1, 1]


@pytest.mark.django_db(transaction=True)
def test_message_is_not_visible_before_an_earlier_one_commits(consultation, owner, staff_user):
    with ThreadPoolExecutor() as executor, transaction.atomic():
        send_message(
            consultation_id=consultation.id, sender=owner, client_id=uuid.uuid4(), text="A"
        )
        send_second = partial(post_message, consultation, staff_user, text="B")
        wait([executor.submit(run_concurrently, [send_second])], timeout=1)
        [texts_before_commit] = run_concurrently([partial(list_texts, consultation)])

    assert (texts_before_commit, list_texts(consultation)) == ([], ["A", "B"])


def test_closed_consultation_refuses_message(consultation, owner):
    post_action(consultation, owner, "close")

    assert post_message(consultation, owner).json()["code"] == "consultation_closed"


def test_repeat_of_stored_message_succeeds_after_close(consultation, owner):
    message = post_message(consultation, owner).json()
    post_action(consultation, owner, "close")

    assert post_message(consultation, owner, clientId=message["clientId"]).json() == message


@pytest.mark.parametrize("text", ["", " \n", "x" * 2001, "a\x00b"], ids=len)
def test_invalid_text_is_refused(consultation, owner, text):
    assert post_message(consultation, owner, text=text).status_code == 400


def test_own_message_is_not_unread(consultation, owner):
    post_message(consultation, owner)

    assert get_unread_count(consultation, owner) == 0


@pytest.mark.parametrize(
    ("positions", "expected_count"), [([], 3), ([2], 1), ([3, 1], 0), ([9], 3)]
)
def test_unread_count_follows_read_position(
    consultation, owner, staff_user, positions, expected_count
):
    for _ in range(3):
        post_message(consultation, staff_user)

    for message_id in positions:
        put_read_position(consultation, owner, message_id)

    assert get_unread_count(consultation, owner) == expected_count


@pytest.mark.parametrize(("read_message_id", "is_notified"), [(0, True), (1, False)])
def test_only_unread_message_notifies_recipient(
    consultation,
    owner,
    staff_user,
    django_capture_on_commit_callbacks,
    read_message_id,
    is_notified,
):
    post_message(consultation, staff_user)
    put_read_position(consultation, owner, read_message_id)

    with django_capture_on_commit_callbacks(execute=True):
        notify_unread_message(str(consultation.id), 1)

    assert Notification.objects.filter(user=owner).exists() == is_notified

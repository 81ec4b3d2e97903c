"""The rules that articles and lectures share."""

import uuid
from types import SimpleNamespace

import pytest

from accounts.models import User
from accounts.signals import account_deletion_requested
from accounts.tests.factories import AdminFactory, StaffFactory, UserFactory
from core.tests.helpers import create_client
from learning.tests.factories import build_article_body, build_lecture_body

BODY_BUILDERS = {"/articles": build_article_body, "/lectures": build_lecture_body}


def publish_content(list_path):
    owner, path, body = StaffFactory(), f"{list_path}/{uuid.uuid4()}", BODY_BUILDERS[list_path]()
    assert create_client(owner).put(path, body).status_code == 200
    return SimpleNamespace(owner=owner, path=path, list_path=list_path, body=body)


def count_listed(content):
    return len(create_client(UserFactory()).get(content.list_path).json()["results"])


@pytest.fixture(params=BODY_BUILDERS)
def content(request):
    return publish_content(request.param)


def test_repeated_request_publishes_once(content):
    create_client(content.owner).put(content.path, content.body)

    assert count_listed(content) == 1


@pytest.mark.parametrize("role", ["staff", "admin"])
def test_user_who_is_not_verified_staff_cannot_publish(content, role):
    client = create_client(UserFactory(role=role))

    assert client.put(f"{content.list_path}/{uuid.uuid4()}", content.body).status_code == 403


@pytest.mark.parametrize("method", ["put", "delete"])
def test_other_staff_cannot_change_content(content, method):
    send_request = getattr(create_client(StaffFactory()), method)

    assert send_request(content.path, content.body).status_code == 404


def test_owner_deletes_content(content):
    create_client(content.owner).delete(content.path)

    assert count_listed(content) == 0


def test_admin_deletes_content(content):
    create_client(AdminFactory()).delete(content.path)

    assert count_listed(content) == 0


def test_revoked_verification_withdraws_content(content):
    User.objects.filter(id=content.owner.id).update(verified=False)

    assert count_listed(content) == 0


def test_account_deletion_request_deletes_content(content):
    account_deletion_requested.send(User, user=content.owner)

    assert count_listed(content) == 0


def test_list_query_count_is_constant(content, django_assert_num_queries):
    publish_content(content.list_path)
    client = create_client(UserFactory())

    with django_assert_num_queries(2):
        client.get(content.list_path)


@pytest.mark.parametrize(
    "path",
    [
        "/articles?search=%00",
        "/articles?search=**",
        "/articles?author=1",
        "/lectures?since=monday",
        "/lectures?since=0001-01-01T00:00:00%2B23:00",
    ],
)
def test_malformed_parameter_is_not_a_server_error(path):
    assert create_client(UserFactory()).get(path).status_code < 500

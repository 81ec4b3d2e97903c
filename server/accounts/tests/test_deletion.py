from unittest.mock import Mock

import pytest
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from accounts.deletion import request_account_deletion
from accounts.models import User
from accounts.tasks import delete_requested_accounts
from accounts.tests.factories import UserFactory
from accounts.tokens import create_token_pair
from core.tests.helpers import create_client
from profiles.tests.factories import GrantFactory


def test_access_token_is_refused_at_once():
    client = create_client(UserFactory())

    client.delete("/me")

    assert client.get("/me").status_code == 401


@pytest.mark.parametrize("has_job_run", [False, True])
def test_refresh_reports_the_deletion(has_job_run):
    user = UserFactory()
    tokens = create_token_pair(user)
    request_account_deletion(user=user)
    if has_job_run:
        delete_requested_accounts()

    response = create_client().post("/auth/refresh", tokens)

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_late_sign_out_does_not_store_the_token_again():
    user = UserFactory()
    tokens = create_token_pair(user)
    request_account_deletion(user=user)
    delete_requested_accounts()

    create_client().post("/auth/sign-out", tokens)

    assert not OutstandingToken.objects.exists()


def test_caregiver_loses_the_profile_at_once():
    grant = GrantFactory()

    request_account_deletion(user=grant.profile.owner_user)

    assert create_client(grant.user).get("/profiles").json() == []


def test_job_keeps_an_inactive_account_without_a_request():
    UserFactory(is_active=False)

    delete_requested_accounts()

    assert User.objects.count() == 1


def test_job_continues_after_a_failure(monkeypatch):
    for user in UserFactory.create_batch(2):
        request_account_deletion(user=user)
    delete_account = Mock(side_effect=OSError)
    monkeypatch.setattr("accounts.tasks.delete_account", delete_account)

    delete_requested_accounts()

    assert delete_account.call_count == 2

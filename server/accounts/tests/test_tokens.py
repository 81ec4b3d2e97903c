import pytest

from accounts.tests.factories import UserFactory
from accounts.tokens import create_token_pair
from core.tests.helpers import create_client, run_concurrently


def post_refresh(refresh_token):
    return create_client().post("/auth/refresh", {"refresh": refresh_token})


def test_refresh_returns_a_usable_refresh_token():
    rotated_tokens = post_refresh(create_token_pair(UserFactory())["refresh"]).json()

    assert post_refresh(rotated_tokens["refresh"]).status_code == 200


def test_retry_after_a_lost_response_returns_the_same_refresh_token():
    refresh_token = create_token_pair(UserFactory())["refresh"]
    successor = post_refresh(refresh_token).json()["refresh"]

    assert post_refresh(refresh_token).json()["refresh"] == successor


@pytest.mark.django_db(transaction=True)
def test_concurrent_refreshes_share_one_successor():
    refresh_token = create_token_pair(UserFactory())["refresh"]

    responses = run_concurrently([lambda: post_refresh(refresh_token)] * 4)

    assert len({response.json()["refresh"] for response in responses}) == 1


@pytest.mark.parametrize("path", ["/auth/refresh", "/auth/sign-out"])
def test_refresh_token_is_refused_after_its_successor_is_used(path):
    refresh_token = create_token_pair(UserFactory())["refresh"]
    successor = post_refresh(refresh_token).json()["refresh"]

    create_client().post(path, {"refresh": successor})

    assert post_refresh(refresh_token).status_code == 401


def test_sign_out_revokes_an_undelivered_successor():
    refresh_token = create_token_pair(UserFactory())["refresh"]
    successor = post_refresh(refresh_token).json()["refresh"]

    create_client().post("/auth/sign-out", {"refresh": refresh_token})

    assert post_refresh(successor).status_code == 401


def test_rotated_access_token_authenticates_its_user():
    user = UserFactory()
    access_token = post_refresh(create_token_pair(user)["refresh"]).json()["access"]

    response = create_client().get("/me", HTTP_AUTHORIZATION=f"Bearer {access_token}")

    assert response.json()["id"] == str(user.id)


def test_sign_out_revokes_the_refresh_token():
    refresh_token = create_token_pair(UserFactory())["refresh"]

    create_client().post("/auth/sign-out", {"refresh": refresh_token})

    assert post_refresh(refresh_token).status_code == 401


def test_deleted_user_cannot_refresh():
    user = UserFactory()
    refresh_token = create_token_pair(user)["refresh"]

    user.delete()

    assert post_refresh(refresh_token).status_code == 401

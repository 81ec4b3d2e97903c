from accounts.tests.factories import UserFactory
from accounts.tokens import create_token_pair
from core.tests.helpers import create_client


def post_refresh(refresh_token):
    return create_client().post("/auth/refresh", {"refresh": refresh_token})


def test_refresh_returns_a_usable_refresh_token():
    rotated_tokens = post_refresh(create_token_pair(UserFactory())["refresh"]).json()

    assert post_refresh(rotated_tokens["refresh"]).status_code == 200


def test_refresh_token_is_single_use():
    refresh_token = create_token_pair(UserFactory())["refresh"]
    post_refresh(refresh_token)

    assert post_refresh(refresh_token).status_code == 401


def test_sign_out_revokes_the_refresh_token():
    refresh_token = create_token_pair(UserFactory())["refresh"]

    create_client().post("/auth/sign-out", {"refresh": refresh_token})

    assert post_refresh(refresh_token).status_code == 401


def test_deleted_user_cannot_refresh():
    user = UserFactory()
    refresh_token = create_token_pair(user)["refresh"]

    user.delete()

    assert post_refresh(refresh_token).status_code == 401

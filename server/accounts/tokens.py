from contextlib import suppress
from typing import Any, cast

from django.db import transaction
from rest_framework import status
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import User
from core.errors import ApiError


def create_token_pair(user: User) -> dict[str, str]:
    refresh_token = RefreshToken.for_user(user)
    return {"access": str(refresh_token.access_token), "refresh": str(refresh_token)}


@transaction.atomic
def rotate_token_pair(*, refresh: Any) -> dict[str, str]:
    """Exchanges a refresh token, at most once, for a new pair."""
    try:
        token = RefreshToken(refresh)
    except TokenError as error:
        raise build_invalid_token_error() from error
    user = find_undeleted_user(token)
    if user is None:
        # The app erases the account's data from the phone when it receives this code.
        raise ApiError("account_deleted", "The account is deleted", status.HTTP_401_UNAUTHORIZED)
    if not user.is_active:
        raise build_invalid_token_error()
    # simplejwt returns get_or_create's tuple, but annotates it as the row alone.
    _, is_first_use = cast(tuple[Any, bool], token.blacklist())
    if not is_first_use:
        raise build_invalid_token_error()
    return create_token_pair(user)


def revoke_refresh_token(*, refresh: Any) -> None:
    # An expired or already revoked token needs no revocation.
    with suppress(TokenError):
        token = RefreshToken(refresh)
        # Blacklisting stores the token, which contains the user's id.
        if find_undeleted_user(token):
            token.blacklist()


def find_undeleted_user(token: RefreshToken) -> User | None:
    return User.objects.filter(id=token["user_id"], deletion_requested_at=None).first()


def build_invalid_token_error() -> ApiError:
    return ApiError(
        "token_not_valid", "refresh is invalid, expired or revoked", status.HTTP_401_UNAUTHORIZED
    )

from contextlib import suppress
from typing import Any, cast

from django.db import transaction
from django.utils.crypto import salted_hmac
from rest_framework import status
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import User
from core.errors import ApiError


class RepeatableRefreshToken(RefreshToken):
    def check_blacklist(self) -> None:
        """Accepts a used token: rotate_token_pair decides whether its request is a retry."""


def create_token_pair(user: User) -> dict[str, str]:
    return build_token_pair(RefreshToken.for_user(user))


@transaction.atomic
def rotate_token_pair(*, refresh: Any) -> dict[str, str]:
    """Exchanges a refresh token for its one successor.

    A retry returns the same successor while that is unused, so a lost response ends no session.
    """
    try:
        token = RepeatableRefreshToken(refresh)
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
    successor = create_successor(token) if is_first_use else find_unused_successor(token)
    if successor is None:
        raise build_invalid_token_error()
    return build_token_pair(successor)


def revoke_refresh_token(*, refresh: Any) -> None:
    # An expired token needs no revocation.
    with suppress(TokenError):
        token = RepeatableRefreshToken(refresh)
        # Blacklisting stores the token, which contains the user's id.
        if find_undeleted_user(token):
            token.blacklist()
            if successor := find_unused_successor(token):
                successor.blacklist()


def derive_successor_id(token: RefreshToken) -> str:
    return salted_hmac("accounts.tokens", token["jti"], algorithm="sha256").hexdigest()


def create_successor(token: RefreshToken) -> RefreshToken:
    successor = RefreshToken()
    successor["user_id"] = token["user_id"]
    successor["jti"] = derive_successor_id(token)
    successor.outstand()
    return successor


def find_unused_successor(token: RefreshToken) -> RefreshToken | None:
    unused_rows = OutstandingToken.objects.filter(blacklistedtoken=None)
    row = unused_rows.filter(jti=derive_successor_id(token)).first()
    return RepeatableRefreshToken(cast(Any, row.token)) if row else None


def build_token_pair(refresh_token: RefreshToken) -> dict[str, str]:
    return {"access": str(refresh_token.access_token), "refresh": str(refresh_token)}


def find_undeleted_user(token: RefreshToken) -> User | None:
    return User.objects.filter(id=token["user_id"], deletion_requested_at=None).first()


def build_invalid_token_error() -> ApiError:
    return ApiError(
        "token_not_valid", "refresh is invalid, expired or revoked", status.HTTP_401_UNAUTHORIZED
    )

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import RetrieveUpdateDestroyAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle

from accounts.deletion import request_account_deletion
from accounts.models import User
from accounts.serializers import (
    PhoneSerializer,
    RefreshTokenSerializer,
    SessionSerializer,
    SignInCodeSerializer,
    SignInSerializer,
    TokenPairSerializer,
    UserSerializer,
)
from accounts.sign_in import send_sign_in_code, verify_sign_in_code
from accounts.throttles import SignInCodePhoneThrottle
from accounts.tokens import create_token_pair, revoke_refresh_token, rotate_token_pair
from core.requests import get_user, validate_body
from core.views import PublicView


class SignInCodeView(PublicView):
    throttle_classes = [ScopedRateThrottle, SignInCodePhoneThrottle]
    throttle_scope = "sign_in_code_per_address"

    @extend_schema(request=SignInCodeSerializer, responses=PhoneSerializer)
    def post(self, request: Request) -> Response:
        """Sends a sign-in code, and returns the number that it went to as E.164."""
        body = validate_body(request, SignInCodeSerializer)
        send_sign_in_code(**body)
        return Response(PhoneSerializer(body).data)


class SignInView(PublicView):
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "sign_in_attempt_per_address"

    @extend_schema(request=SignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Exchanges a sign-in code for tokens."""
        user = verify_sign_in_code(**validate_body(request, SignInSerializer))
        return Response(SessionSerializer({"tokens": create_token_pair(user), "user": user}).data)


class RefreshView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        """Revokes the refresh token and returns a new pair."""
        return Response(rotate_token_pair(**validate_body(request, RefreshTokenSerializer)))


class SignOutView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revokes the refresh token."""
        revoke_refresh_token(**validate_body(request, RefreshTokenSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CurrentUserView(RetrieveUpdateDestroyAPIView):
    serializer_class = UserSerializer
    http_method_names = ["get", "patch", "delete"]

    def get_object(self) -> User:
        return get_user(self.request)

    def perform_destroy(self, instance: User) -> None:
        request_account_deletion(user=instance)

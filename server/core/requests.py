from typing import TYPE_CHECKING, Any, cast

from djangorestframework_camel_case.util import underscoreize
from rest_framework.request import Request
from rest_framework.serializers import Serializer

if TYPE_CHECKING:
    from accounts.models import User


def get_user(request: Request) -> "User":
    """Returns the user of a request that has passed IsAuthenticated."""
    return cast("User", request.user)


def validate_body(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    serializer = serializer_class(data=request.data, context={"request": request})
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


def validate_query(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    serializer = serializer_class(data=underscoreize(request.query_params))
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data

from uuid import UUID

from rest_framework import status
from rest_framework.exceptions import APIException


class ApiError(APIException):
    """A refusal raised by a service. The app maps `code` to translated text."""

    def __init__(
        self, code: str, message: str, status_code: int = status.HTTP_400_BAD_REQUEST
    ) -> None:
        super().__init__(detail=message, code=code)
        self.status_code = status_code


class ConflictError(ApiError):
    """The request is valid, but the object's current state does not allow it."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message, status.HTTP_409_CONFLICT)


class IdInUseError(ConflictError):
    """A client-generated id belongs to a different object."""

    def __init__(self, id: UUID) -> None:
        super().__init__("id_in_use", f"id {id} is in use")

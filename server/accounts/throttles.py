from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from accounts.serializers import SignInCodeSerializer
from core.requests import validate_body


class SignInCodePhoneThrottle(SimpleRateThrottle):
    """Counts by the E.164 number, so that another spelling has no allowance of its own."""

    scope = "sign_in_code_per_phone"

    def get_cache_key(self, request: Request, view: APIView) -> str:
        phone = validate_body(request, SignInCodeSerializer)["phone"]
        return self.cache_format % {"scope": self.scope, "ident": phone}

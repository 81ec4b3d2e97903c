from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView


class CreationThrottle(ScopedRateThrottle):
    """Applies the view's `throttle_scope` to POST requests only."""

    def allow_request(self, request: Request, view: APIView) -> bool:
        return request.method != "POST" or super().allow_request(request, view)

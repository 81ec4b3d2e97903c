from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin


class NoStoreMiddleware(MiddlewareMixin):
    """Keeps responses out of the phone's HTTP cache, which is on disk and outlives sign-out."""

    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        response.headers.setdefault("Cache-Control", "private, no-store")
        return response


class Utf8Middleware(MiddlewareMixin):
    """Ignores the request's charset, for which Django accepts even binary codecs such as zlib."""

    def process_request(self, request: HttpRequest) -> None:
        request.encoding = "utf-8"

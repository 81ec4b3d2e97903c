"""Gives the errors that Django answers itself the shape of core.serializers.ErrorSerializer."""

from django.http import HttpRequest, JsonResponse


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "parse_error", "message": "The request is malformed"}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "No route matches the path"}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "The request failed"}, status=500)

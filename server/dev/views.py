from dataclasses import asdict
from ipaddress import ip_address

from django.http import Http404, HttpRequest, JsonResponse

from dev.fake_sms import find_latest_message


def get_latest_sms(request: HttpRequest) -> JsonResponse:
    # The development server listens on the local network, where codes must not be readable.
    if not ip_address(request.META["REMOTE_ADDR"]).is_loopback:
        raise Http404
    message = find_latest_message(request.GET.get("phone", ""))
    if message is None:
        raise Http404
    return JsonResponse(asdict(message))

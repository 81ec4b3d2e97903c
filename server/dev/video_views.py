import re
from http import HTTPStatus

from django.http import HttpRequest, HttpResponse

from dev.demo.video import VIDEO_FILE

RANGE_PATTERN = re.compile(r"bytes=(\d{1,18})-(\d{0,18})")


def serve_demo_video(request: HttpRequest) -> HttpResponse:
    """iOS plays only from a server that answers range requests, and Django's file views do not."""
    content = VIDEO_FILE.read_bytes()
    headers = {"Content-Type": "video/mp4", "Accept-Ranges": "bytes"}
    match = RANGE_PATTERN.fullmatch(request.headers.get("Range", ""))
    if not match:
        return HttpResponse(content, headers=headers)
    start = int(match[1])
    end = min(int(match[2] or len(content)), len(content) - 1)
    if start > end:
        return HttpResponse(status=HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE)
    headers["Content-Range"] = f"bytes {start}-{end}/{len(content)}"
    return HttpResponse(
        content[start : end + 1], status=HTTPStatus.PARTIAL_CONTENT, headers=headers
    )

from typing import Any

from django.db import transaction
from django.db.models.fields.files import FieldFile
from django.http import Http404, HttpResponse

IMAGE_CACHE_SECONDS = 7 * 24 * 60 * 60


def delete_image_file(instance: Any, **kwargs: Any) -> None:
    """A post_delete receiver for a model with an `image` field. It also runs in a cascade."""
    transaction.on_commit(lambda: instance.image.delete(save=False), robust=True)


def build_image_response(image: FieldFile, *, is_cacheable: bool = True) -> HttpResponse:
    if not image:
        raise Http404
    try:
        with image.open("rb") as file:
            content = file.read()
    except FileNotFoundError as error:
        raise Http404 from error
    caching = f"max-age={IMAGE_CACHE_SECONDS}" if is_cacheable else "no-store"
    return HttpResponse(
        content, content_type="image/jpeg", headers={"Cache-Control": f"private, {caching}"}
    )

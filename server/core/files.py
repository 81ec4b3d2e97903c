from typing import Any

from django.db import transaction
from django.db.models.fields.files import FieldFile
from django.http import FileResponse, Http404

IMAGE_CACHE_SECONDS = 7 * 24 * 60 * 60


def delete_image_file(instance: Any, **kwargs: Any) -> None:
    """A post_delete receiver for a model with an `image` field. It also runs in a cascade."""
    transaction.on_commit(lambda: instance.image.delete(save=False), robust=True)


def build_image_response(image: FieldFile) -> FileResponse:
    if not image:
        raise Http404
    headers = {"Cache-Control": f"private, max-age={IMAGE_CACHE_SECONDS}"}
    return FileResponse(image.open("rb"), content_type="image/jpeg", headers=headers)

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from threading import Barrier

from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection
from PIL import Image
from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken


@dataclass(frozen=True)
class AccessRule:
    """The expected statuses of one endpoint, for an object that belongs to someone else.

    `create_request` creates that object and returns the path parameters and an optional `body`.
    """

    other_user: int
    anonymous: int = 401
    create_request: Callable[[], dict] = dict


def create_client(user=None):
    client = APIClient()
    if user:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {AccessToken.for_user(user)}")
    return client


def run_concurrently(functions):
    """Starts all `functions` at once, each on its own database connection; returns the results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def build_image_file(*, size=(64, 48), color="orange", **save_options):
    buffer = BytesIO()
    Image.new("RGB", size, color).save(buffer, "JPEG", **save_options)
    return SimpleUploadedFile("photo.jpg", buffer.getvalue(), "image/jpeg")

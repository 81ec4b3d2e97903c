from datetime import timedelta
from uuid import UUID, uuid4

from django.utils import timezone
from PIL import Image

from accounts.models import User
from community.models import Post, PostImage
from core.errors import ApiError
from core.images import encode_jpeg

MAX_IMAGE_COUNT = 9
IMAGE_MAX_SIDE = 1600
THUMBNAIL_MAX_SIDE = 640
UNATTACHED_IMAGE_LIFETIME = timedelta(days=1)


def store_post_image(*, uploader: User, image: Image.Image) -> PostImage:
    """Stores `image` and its thumbnail, and deletes the expired uploads that no post used."""
    expiry_time = timezone.now() - UNATTACHED_IMAGE_LIFETIME
    PostImage.objects.filter(post=None, created_at__lt=expiry_time).delete()
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_MAX_SIDE, THUMBNAIL_MAX_SIDE))
    image_id = uuid4()
    return PostImage.objects.create(
        id=image_id,
        uploader=uploader,
        image=encode_jpeg(image, name=f"{image_id}.jpg"),
        thumbnail=encode_jpeg(thumbnail, name=f"{image_id}-thumbnail.jpg"),
        width=image.width,
        height=image.height,
    )


def attach_images(*, post: Post, image_ids: list[UUID]) -> None:
    unattached_images = PostImage.objects.filter(uploader=post.author, post=None)
    for index, image_id in enumerate(image_ids):
        if not unattached_images.filter(id=image_id).update(post=post, index=index):
            raise ApiError(
                "post_image_not_found", f"image {image_id} is not an unused upload of the author"
            )

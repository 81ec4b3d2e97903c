from uuid import UUID, uuid4

from PIL import Image

from accounts.tests.factories import UserFactory
from community.images import attach_images, store_post_image
from core.tests.helpers import create_client


def list_feed(user=None, **params):
    return create_client(user or UserFactory()).get("/posts", params).json()["results"]


def list_feed_ids(user=None, **params):
    return [UUID(post["id"]) for post in list_feed(user, **params)]


def send_post(user, **fields):
    body = {"id": uuid4(), "text": "Hello", "topic": "food", **fields}
    return create_client(user).post("/posts", body)


def send_comment(user, post, **fields):
    body = {"id": uuid4(), "text": "Hello", **fields}
    return create_client(user).post(f"/posts/{post.id}/comments", body)


def create_upload(user):
    return store_post_image(uploader=user, image=Image.new("RGB", (8, 8)))


def create_post_image(post):
    post_image = create_upload(post.author)
    attach_images(post=post, image_ids=[post_image.id])
    return post_image

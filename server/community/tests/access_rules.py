from uuid import uuid4

from accounts.tests.factories import UserFactory
from community.tests.factories import CommentFactory, PostFactory
from community.tests.helpers import create_post_image
from core.tests.helpers import AccessRule


def create_post_request():
    return {"id": PostFactory().id}


def create_hidden_post_request():
    body = {"id": uuid4(), "text": "Hello", "isLiked": True, "reason": "spam"}
    return {"id": PostFactory(status="hidden").id, "body": body}


def create_hidden_image_request():
    return {"id": create_post_image(PostFactory(status="hidden")).id}


HIDDEN_POST_RULE = AccessRule(other_user=404, create_request=create_hidden_post_request)
HIDDEN_IMAGE_RULE = AccessRule(other_user=404, create_request=create_hidden_image_request)
ADMIN_RULE = AccessRule(other_user=403, create_request=create_post_request)
BLOCK_RULE = AccessRule(other_user=204, create_request=lambda: {"id": UserFactory().id})

ACCESS_RULES = {
    "GET /posts": AccessRule(other_user=200),
    "POST /posts": AccessRule(
        other_user=409,
        create_request=lambda: {"body": {"id": PostFactory().id, "text": "Hi", "topic": "food"}},
    ),
    "GET /posts/{id}": HIDDEN_POST_RULE,
    "DELETE /posts/{id}": AccessRule(other_user=404, create_request=create_post_request),
    "PUT /posts/{id}/like": HIDDEN_POST_RULE,
    "GET /posts/{id}/comments": HIDDEN_POST_RULE,
    "POST /posts/{id}/comments": HIDDEN_POST_RULE,
    "POST /posts/{id}/reports": HIDDEN_POST_RULE,
    "DELETE /comments/{id}": AccessRule(
        other_user=404, create_request=lambda: {"id": CommentFactory().id}
    ),
    # The matrix sends JSON, and this endpoint takes a multipart body.
    "POST /post-images": AccessRule(other_user=415, create_request=lambda: {"body": {"image": ""}}),
    "GET /post-images/{id}": HIDDEN_IMAGE_RULE,
    "GET /post-images/{id}/thumbnail": HIDDEN_IMAGE_RULE,
    "GET /blocked-members": AccessRule(other_user=200),
    "PUT /blocked-members/{id}": BLOCK_RULE,
    "DELETE /blocked-members/{id}": BLOCK_RULE,
    "GET /moderation/posts": ADMIN_RULE,
    "DELETE /moderation/posts/{id}": ADMIN_RULE,
    "POST /moderation/posts/{id}/restore": ADMIN_RULE,
}

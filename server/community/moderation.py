from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from community.models import Post
from community.services import lock_post, notify_post_author
from core.errors import ApiError
from notifications.services import notify_users

REPORT_THRESHOLD = 3


def get_posts_awaiting_review() -> QuerySet[Post]:
    return Post.objects.exclude(status=Post.Status.VISIBLE)


def count_posts_awaiting_review() -> int:
    return get_posts_awaiting_review().count()


@transaction.atomic
def report_post(*, reporter: User, post_id: UUID, reason: str) -> None:
    """Records one report for each user, and hides the post at REPORT_THRESHOLD open reports."""
    post = lock_post(user=reporter, post_id=post_id)
    if post.author_id == reporter.id:
        raise ApiError("own_post", "reporter must not be the post's author")
    post.reports.get_or_create(reporter=reporter, defaults={"reason": reason})
    if post.reports.filter(is_dismissed=False).count() >= REPORT_THRESHOLD:
        post.status = Post.Status.HIDDEN
        post.save(update_fields=["status"])


@transaction.atomic
def restore_post(*, post_id: UUID) -> None:
    post = get_object_or_404(Post.objects.select_for_update(), id=post_id)
    if post.status == Post.Status.VISIBLE:
        return
    post.reports.update(is_dismissed=True)
    post.status = Post.Status.VISIBLE
    post.contact_kind = ""
    post.save(update_fields=["status", "contact_kind"])
    notify_post_author(post=post, kind="postRestored")


@transaction.atomic
def remove_post(*, post_id: UUID) -> None:
    post = get_object_or_404(Post.objects.select_for_update(), id=post_id)
    notify_users(users=[post.author], kind="postRemoved", route_name="CommunityProfile")
    post.delete()

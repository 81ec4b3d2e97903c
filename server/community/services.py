from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from community.contact_details import find_contact_kind
from community.display_names import validate_display_name
from community.images import attach_images
from community.models import Comment, ContactKind, MemberBlock, Post
from community.queries import CommunityQueries
from core.errors import ApiError, ConflictError, IdInUseError
from notifications.services import notify_users

COMMENT_ERROR_CODES = {
    ContactKind.PHONE_NUMBER: "comment_has_phone_number",
    ContactKind.LINK: "comment_has_link",
}


def lock_post(*, user: User, post_id: UUID) -> Post:
    """Returns a post that `user` may read, and keeps it from changing until the commit."""
    posts = CommunityQueries(user).get_readable_posts()
    return get_object_or_404(posts.select_for_update(), id=post_id)


@transaction.atomic
def create_post(*, author: User, id: UUID, text: str, topic: str, image_ids: list[UUID]) -> Post:
    """A repeated `id` returns the author's existing post."""
    validate_display_name(author)
    contact_kind = find_contact_kind(text)
    post, is_created = Post.objects.get_or_create(
        id=id,
        defaults={
            "author": author,
            "text": text,
            "topic": topic,
            "status": Post.Status.REPORTED if contact_kind else Post.Status.VISIBLE,
            "contact_kind": contact_kind or "",
        },
    )
    if post.author_id != author.id:
        raise IdInUseError(id)
    if is_created:
        attach_images(post=post, image_ids=image_ids)
    return post


@transaction.atomic
def delete_post(*, author: User, post_id: UUID) -> None:
    get_object_or_404(author.posts.select_for_update(), id=post_id).delete()


@transaction.atomic
def set_post_like(*, user: User, post_id: UUID, is_liked: bool) -> None:
    post = lock_post(user=user, post_id=post_id)
    if is_liked:
        post.likes.get_or_create(user=user)
    else:
        post.likes.filter(user=user).delete()


@transaction.atomic
def create_comment(*, author: User, post_id: UUID, id: UUID, text: str) -> Comment:
    """A repeated `id` returns the author's existing comment."""
    post = lock_post(user=author, post_id=post_id)
    if post.status != Post.Status.VISIBLE:
        raise ConflictError("post_in_review", f"status must be 'visible', got {post.status!r}")
    validate_display_name(author)
    if contact_kind := find_contact_kind(text):
        raise ApiError(COMMENT_ERROR_CODES[contact_kind], f"text contains a {contact_kind}")
    comment, is_created = Comment.objects.get_or_create(
        id=id, defaults={"post": post, "author": author, "text": text}
    )
    if comment.author_id != author.id or comment.post_id != post.id:
        raise IdInUseError(id)
    if is_created and post.author_id != author.id:
        notify_post_author(post=post, kind="postCommented")
    return comment


def delete_comment(*, user: User, comment_id: UUID) -> None:
    comments = Comment.objects.all() if user.is_admin else user.comments.all()
    get_object_or_404(comments, id=comment_id).delete()


def notify_post_author(*, post: Post, kind: str) -> None:
    notify_users(
        users=[post.author], kind=kind, route_name="Post", route_params={"postId": str(post.id)}
    )


def block_member(*, blocker: User, member_id: UUID) -> None:
    member = get_object_or_404(User.objects.exclude(id=blocker.id), id=member_id)
    MemberBlock.objects.get_or_create(blocker=blocker, member=member)


def unblock_member(*, blocker: User, member_id: UUID) -> None:
    MemberBlock.objects.filter(blocker=blocker, member_id=member_id).delete()

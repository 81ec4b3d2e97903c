import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User


class ContactKind(models.TextChoices):
    PHONE_NUMBER = "phoneNumber"
    LINK = "link"


class Post(models.Model):
    """Its like and comment counts are computed by community.queries, so they cannot drift."""

    class Topic(models.TextChoices):
        JUST_DIAGNOSED = "justDiagnosed"
        FOOD = "food"
        SCHOOL = "school"
        EXERCISE = "exercise"
        DEVICES = "devices"
        FEELINGS = "feelings"
        EVERYDAY = "everyday"

    class Status(models.TextChoices):
        VISIBLE = "visible"
        # In review because the text has contact details.
        REPORTED = "reported"
        # In review because of members' reports.
        HIDDEN = "hidden"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    author = models.ForeignKey(User, on_delete=models.CASCADE, related_name="posts", db_index=False)
    text = models.CharField(max_length=2000, blank=True)
    topic = models.CharField(max_length=20, choices=Topic)
    status = models.CharField(max_length=10, choices=Status, default=Status.VISIBLE)
    contact_kind = models.CharField(max_length=12, choices=ContactKind, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(name="post_by_time", fields=["created_at"]),
            models.Index(name="post_by_topic", fields=["topic", "created_at"]),
            models.Index(name="post_by_author", fields=["author", "created_at"]),
            models.Index(
                name="post_in_review", fields=["created_at"], condition=~models.Q(status="visible")
            ),
        ]


class PostImage(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    uploader = models.ForeignKey(User, on_delete=models.CASCADE, related_name="post_images")
    # Null between the upload and the creation of its post.
    post = models.ForeignKey(Post, on_delete=models.CASCADE, null=True, related_name="images")
    index = models.PositiveSmallIntegerField(default=0)
    image = models.FileField(upload_to="posts/%Y/%m")
    thumbnail = models.FileField(upload_to="posts/%Y/%m")
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["index"]


class PostLike(models.Model):
    post = models.ForeignKey(Post, on_delete=models.CASCADE, related_name="likes", db_index=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="post_likes")

    class Meta:
        constraints = [models.UniqueConstraint(name="unique_post_like", fields=["post", "user"])]


class Comment(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    post = models.ForeignKey(
        Post, on_delete=models.CASCADE, related_name="comments", db_index=False
    )
    author = models.ForeignKey(User, on_delete=models.CASCADE, related_name="comments")
    text = models.CharField(max_length=500)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(name="comment_by_post", fields=["post", "created_at"])]


class PostReport(models.Model):
    class Reason(models.TextChoices):
        HARMFUL_ADVICE = "harmfulAdvice"
        SPAM = "spam"
        HARASSMENT = "harassment"
        PRIVACY = "privacy"
        OTHER = "other"

    post = models.ForeignKey(Post, on_delete=models.CASCADE, related_name="reports", db_index=False)
    # SET_NULL keeps the reason for which a post is hidden.
    reporter = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    reason = models.CharField(max_length=20, choices=Reason)
    # A dismissed report no longer counts, and its row stops its reporter from reporting again.
    is_dismissed = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="unique_post_report", fields=["post", "reporter"])
        ]


class MemberBlock(models.Model):
    blocker = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    member = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="unique_member_block", fields=["blocker", "member"])
        ]

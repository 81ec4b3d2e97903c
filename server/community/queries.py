"""Decides which posts, comments and images a user may read."""

from uuid import UUID

from django.db.models import Exists, F, Func, IntegerField, OuterRef, Q, QuerySet, Subquery

from accounts.models import User
from community.models import Comment, MemberBlock, Post, PostImage, PostLike, PostReport
from profiles.models import PatientProfile

Tag = PatientProfile.CommunityTag


def build_count_subquery(rows: QuerySet) -> Subquery:
    row_count = Func(F("post_id"), function="COUNT", output_field=IntegerField())
    return Subquery(rows.values(row_count=row_count))


def annotate_author_tag(rows: QuerySet) -> QuerySet:
    """Adds `author_tag`. If the author's profiles differ, newlyDiagnosed sorts first."""
    profiles = PatientProfile.objects.filter(owner_user=OuterRef("author"))
    tags = profiles.exclude(community_tag=Tag.NONE).order_by("-community_tag")
    return rows.select_related("author").annotate(
        author_tag=Subquery(tags.values("community_tag")[:1])
    )


def list_excluded_member_ids(user: User) -> list[UUID]:
    """A block works in both directions, except that nobody can hide from an admin."""
    blocked_ids = MemberBlock.objects.filter(blocker=user).values_list("member", flat=True)
    blocker_ids = MemberBlock.objects.filter(member=user).values_list("blocker", flat=True)
    return list(blocked_ids if user.is_admin else blocked_ids.union(blocker_ids))


class CommunityQueries:
    def __init__(self, user: User) -> None:
        self.user = user
        self.excluded_member_ids = list_excluded_member_ids(user)

    def get_feed_posts(self) -> QuerySet[Post]:
        posts = Post.objects.filter(Q(status=Post.Status.VISIBLE) | Q(author=self.user))
        return posts.exclude(author__in=self.excluded_member_ids)

    def get_readable_posts(self) -> QuerySet[Post]:
        return Post.objects.all() if self.user.is_admin else self.get_feed_posts()

    def get_readable_images(self) -> QuerySet[PostImage]:
        return PostImage.objects.filter(post__in=self.get_readable_posts())

    def get_comments(self) -> QuerySet[Comment]:
        return Comment.objects.exclude(author__in=self.excluded_member_ids)

    def annotate_posts(self, posts: QuerySet[Post]) -> QuerySet[Post]:
        """Adds everything that PostSerializer reads."""
        likes = PostLike.objects.filter(post=OuterRef("id"))
        comments = self.get_comments().filter(post=OuterRef("id"))
        reports = PostReport.objects.filter(post=OuterRef("id"))
        return (
            annotate_author_tag(posts)
            .annotate(
                like_count=build_count_subquery(likes),
                comment_count=build_count_subquery(comments),
                is_liked=Exists(likes.filter(user=self.user)),
                is_reported=Exists(reports.filter(reporter=self.user)),
            )
            .prefetch_related("images")
        )

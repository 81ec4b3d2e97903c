from django.db.models import Exists, OuterRef, QuerySet
from django_filters import rest_framework as filters

from accounts.models import User
from community.models import Post
from profiles.models import PatientProfile

Tag = PatientProfile.CommunityTag
ANY_STAFF = "staff"
ROLES = [ANY_STAFF, *User.StaffKind.values, Tag.NEWLY_DIAGNOSED.value, Tag.EXPERIENCED.value]


def build_tag_condition(tag: str) -> Exists:
    return Exists(PatientProfile.objects.filter(owner_user=OuterRef("author"), community_tag=tag))


class PostFilter(filters.FilterSet):
    topic = filters.ChoiceFilter(choices=Post.Topic.choices)
    role = filters.ChoiceFilter(choices=[(role, role) for role in ROLES], method="filter_role")
    own = filters.BooleanFilter(method="filter_own")

    def filter_role(self, posts: QuerySet[Post], name: str, role: str) -> QuerySet[Post]:
        is_newly_diagnosed = build_tag_condition(Tag.NEWLY_DIAGNOSED)
        if role == Tag.NEWLY_DIAGNOSED:
            return posts.filter(is_newly_diagnosed)
        if role == Tag.EXPERIENCED:
            return posts.filter(build_tag_condition(Tag.EXPERIENCED), ~is_newly_diagnosed)
        staff_posts = posts.filter(author__role=User.Role.STAFF, author__verified=True)
        return staff_posts if role == ANY_STAFF else staff_posts.filter(author__staff_kind=role)

    def filter_own(self, posts: QuerySet[Post], name: str, is_own: bool) -> QuerySet[Post]:
        return posts.filter(author=self.request.user) if is_own else posts

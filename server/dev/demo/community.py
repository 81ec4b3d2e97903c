from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from accounts.models import User
from community.images import store_post_image
from community.models import PostLike
from community.moderation import report_post
from community.services import create_post
from dev.demo.accounts import DemoAccounts, create_staff_user
from dev.demo.community_posts import DEMO_POSTS, DemoPost

COMMENT_INTERVAL = timedelta(minutes=25)


def create_member(phone: str, display_name: str, community_tag: str) -> User:
    member = User.objects.create(phone=phone, display_name=display_name)
    member.profiles.create(
        name="Alex",
        birth_date="2005-06-01",
        diagnosis_date="2015-06-01",
        sex="other",
        community_tag=community_tag,
    )
    return member


def create_demo_post(demo_post: DemoPost, members: dict[str, User], readers: list[User]) -> None:
    author = members[demo_post.author]
    image_ids = [
        store_post_image(uploader=author, image=draw_picture()).id
        for draw_picture in demo_post.draw_functions
    ]
    post = create_post(
        author=author, id=uuid4(), text=demo_post.text, topic=demo_post.topic, image_ids=image_ids
    )
    post.created_at = timezone.now() - timedelta(hours=demo_post.age_hours)
    post.save(update_fields=["created_at"])
    PostLike.objects.bulk_create(
        PostLike(post=post, user=reader) for reader in readers[: demo_post.like_count]
    )
    for number, (member_key, text) in enumerate(demo_post.comments, start=1):
        created_at = post.created_at + number * COMMENT_INTERVAL
        post.comments.create(author=members[member_key], text=text, created_at=created_at)
    for reader, reason in zip(readers, demo_post.report_reasons, strict=False):
        report_post(reporter=reader, post_id=post.id, reason=reason)


def create_demo_posts(accounts: DemoAccounts) -> None:
    members = {
        "guardian": accounts.guardian,
        "doctor": accounts.doctor,
        "dietitian": accounts.dietitian,
        "nurse": create_staff_user("+13125550190", "Demo Nurse", User.StaffKind.NURSE),
        "counsellor": create_staff_user("+13125550191", "示例咨询师", User.StaffKind.COUNSELLOR),
        "parent": create_member("+13125550192", "Demo Parent", "newlyDiagnosed"),
        "runner": create_member("+13125550193", "Sample Runner", "experienced"),
        "student": create_member("+13125550194", "Example Student", "experienced"),
        "mother": create_member("+13125550195", "示例妈妈", "newlyDiagnosed"),
        "father": create_member("+13125550196", "演示爸爸", "experienced"),
        "seller": create_member("+13125550197", "Demo Seller", "none"),
    }
    reader_count = max(demo_post.like_count for demo_post in DEMO_POSTS)
    readers = User.objects.bulk_create(
        User(phone=f"+131255501{index:02d}") for index in range(reader_count)
    )
    for demo_post in DEMO_POSTS:
        create_demo_post(demo_post, members, readers)

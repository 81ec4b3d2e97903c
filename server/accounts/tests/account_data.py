"""Builds a user who has a row in every model and relation that leads to User."""

import uuid

from accounts.models import PhoneVerification
from accounts.tests.factories import StaffFactory, UserFactory
from accounts.tokens import create_token_pair, rotate_token_pair
from care.tests.factories import FollowUpFactory
from community.models import MemberBlock
from community.tests.factories import CommentFactory, PostFactory, PostReportFactory
from consultations.models import DutyStatus, GlucoseAttachment
from consultations.tests.factories import AssignedConsultationFactory
from core.tests.helpers import build_image_file, create_client
from devices.tests.factories import DeviceFactory
from foods.tests.helpers import build_custom_food_body
from learning.tests.factories import LectureFactory, create_article
from logbook.tests.helpers import build_entry_body, post_sync
from notifications.tests.factories import NotificationFactory
from profiles.tests.factories import GrantFactory, InvitationFactory, ProfileFactory
from recognition.tests.factories import PhotoEstimateFactory
from shop.tests.factories import AddressFactory, MembershipFactory, OrderLineFactory
from staff.tests.factories import StaffApplicationFactory

# The value of each text that must not outlive the user.
PERSONAL_TEXT = "personal-text"


def create_user_with_all_data():
    user = StaffFactory(display_name=PERSONAL_TEXT)
    create_account_data(user)
    create_health_data(user)
    create_community_data(user)
    create_shop_data(user)
    create_data_of_other_users(user)
    return user


def create_account_data(user):
    rotate_token_pair(refresh=create_token_pair(user)["refresh"])
    PhoneVerification.objects.create(phone=user.phone)
    NotificationFactory(user=user)
    StaffApplicationFactory(user=user, full_name=PERSONAL_TEXT, status="approved")
    DutyStatus.objects.create(user=user)


def create_health_data(user):
    profile = ProfileFactory(owner_user=user, name=PERSONAL_TEXT)
    post_sync(profile, [build_entry_body(note=PERSONAL_TEXT)])
    GrantFactory(profile=profile)
    InvitationFactory(profile=profile)
    PhotoEstimateFactory(profile=profile)
    DeviceFactory(profile=profile, serial=PERSONAL_TEXT)
    FollowUpFactory(care_plan__profile=profile, status="done", notes=PERSONAL_TEXT)
    consultation = AssignedConsultationFactory(profile=profile, subject=PERSONAL_TEXT)
    consultation.messages.create(id=1, client_id=uuid.uuid4(), sender=user, text=PERSONAL_TEXT)
    GlucoseAttachment.objects.create(consultation=consultation, day_count=3, readings=[])
    food = build_custom_food_body(name=PERSONAL_TEXT)
    create_client(user).post("/custom-foods", food)


def create_community_data(user):
    post = PostFactory(author=user, text=PERSONAL_TEXT)
    CommentFactory(post=post)
    CommentFactory(author=user, text=PERSONAL_TEXT)
    user.post_likes.create(post=PostFactory())
    for image_post in (post, None):
        user.post_images.create(
            post=image_post,
            image=build_image_file(),
            thumbnail=build_image_file(),
            width=64,
            height=48,
        )
    MemberBlock.objects.create(blocker=user, member=UserFactory())
    create_article(author=user, title=PERSONAL_TEXT)
    LectureFactory(host=user, title=PERSONAL_TEXT)


def create_shop_data(user):
    AddressFactory(user=user, street=PERSONAL_TEXT)
    MembershipFactory(user=user)
    for status in ("requested", "paid", "completed"):
        OrderLineFactory(
            order__user=user,
            order__status=status,
            order__address={"street": PERSONAL_TEXT, "phone": user.phone},
            order__tracking_number=PERSONAL_TEXT,
        )


def create_data_of_other_users(user):
    profile = GrantFactory(user=user).profile
    InvitationFactory(profile=profile, redeemed_by=user)
    post_sync(profile, [build_entry_body()], user=user)
    FollowUpFactory(care_plan__staff_user=user, status="done")
    consultation = AssignedConsultationFactory(staff_user=user)
    consultation.messages.create(id=1, client_id=uuid.uuid4(), sender=user, text="Advice")
    PostReportFactory(reporter=user)
    MemberBlock.objects.create(blocker=UserFactory(), member=user)
    StaffApplicationFactory(status="rejected", decided_by=user)

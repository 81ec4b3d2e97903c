"""The test logins. Their numbers are from the range that is reserved for fiction."""

from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from accounts.models import User
from profiles.models import PatientProfile, ProfileAccessGrant


@dataclass(frozen=True)
class DemoAccounts:
    guardian: User
    second_parent: User
    doctor: User
    dietitian: User
    admin: User
    sensor_profile: PatientProfile
    meter_profile: PatientProfile


def create_demo_accounts() -> DemoAccounts:
    today = timezone.now().date()
    guardian = User.objects.create(phone="+12025550101", display_name="Demo Mum")
    second_parent = User.objects.create(phone="+12025550102", display_name="Demo Dad")
    sensor_profile = PatientProfile.objects.create(
        owner_user=guardian,
        name="Mia",
        birth_date=today - timedelta(days=3400),
        diagnosis_date=today - timedelta(days=800),
        sex=PatientProfile.Sex.FEMALE,
        is_guardian=True,
        community_tag=PatientProfile.CommunityTag.EXPERIENCED,
    )
    meter_profile = PatientProfile.objects.create(
        owner_user=guardian,
        name="Leo",
        birth_date=today - timedelta(days=2100),
        diagnosis_date=today - timedelta(days=12),
        sex=PatientProfile.Sex.MALE,
        is_guardian=True,
        community_tag=PatientProfile.CommunityTag.NEWLY_DIAGNOSED,
    )
    sensor_profile.grants.create(user=second_parent, role=ProfileAccessGrant.Role.EDITOR)
    return DemoAccounts(
        guardian=guardian,
        second_parent=second_parent,
        doctor=create_staff_user("+12025550103", "Demo Doctor", User.StaffKind.DOCTOR),
        dietitian=create_staff_user("+12025550104", "Demo Dietitian", User.StaffKind.DIETITIAN),
        admin=User.objects.create(
            phone="+12025550105", display_name="Demo Admin", role=User.Role.ADMIN
        ),
        sensor_profile=sensor_profile,
        meter_profile=meter_profile,
    )


def create_staff_user(phone: str, display_name: str, staff_kind: str) -> User:
    return User.objects.create(
        phone=phone,
        display_name=display_name,
        role=User.Role.STAFF,
        staff_kind=staff_kind,
        verified=True,
    )

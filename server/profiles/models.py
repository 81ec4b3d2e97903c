import uuid
from decimal import Decimal

from django.db import models

from accounts.models import User


class PatientProfile(models.Model):
    class Sex(models.TextChoices):
        FEMALE = "female"
        MALE = "male"
        OTHER = "other"

    class Unit(models.TextChoices):
        MMOL_L = "mmolL"
        MG_DL = "mgdL"

    class CommunityTag(models.TextChoices):
        NEWLY_DIAGNOSED = "newlyDiagnosed"
        EXPERIENCED = "experienced"
        NONE = "none"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner_user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="profiles")
    name = models.CharField(max_length=40)
    birth_date = models.DateField()
    diagnosis_date = models.DateField()
    sex = models.CharField(max_length=10, choices=Sex)
    unit = models.CharField(max_length=5, choices=Unit, default=Unit.MMOL_L)
    target_low = models.DecimalField(max_digits=6, decimal_places=4, default=Decimal("3.9"))
    target_high = models.DecimalField(max_digits=6, decimal_places=4, default=Decimal("10"))
    is_guardian = models.BooleanField(default=False)
    community_tag = models.CharField(max_length=20, choices=CommunityTag, default=CommunityTag.NONE)
    share_log_with_care_team = models.BooleanField(default=False)
    keep_meal_photos = models.BooleanField(default=True)
    insulin_confirmation_units = models.DecimalField(
        max_digits=4, decimal_places=1, default=Decimal("15")
    )
    # The sync cursor. Only logbook.services writes it, while it holds this row's lock.
    log_revision = models.BigIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)


class ProfileAccessGrant(models.Model):
    class Role(models.TextChoices):
        EDITOR = "editor"
        VIEWER = "viewer"
        CARE_TEAM = "careTeam"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    profile = models.ForeignKey(PatientProfile, on_delete=models.CASCADE, related_name="grants")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="profile_grants")
    role = models.CharField(max_length=10, choices=Role)
    created_at = models.DateTimeField(auto_now_add=True)
    revoked_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="unique_active_caregiver_grant",
                fields=["profile", "user"],
                condition=models.Q(role__in=["editor", "viewer"], revoked_at=None),
            )
        ]


class ProfileInvitation(models.Model):
    class Role(models.TextChoices):
        EDITOR = "editor"
        VIEWER = "viewer"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    profile = models.ForeignKey(
        PatientProfile, on_delete=models.CASCADE, related_name="invitations"
    )
    role = models.CharField(max_length=10, choices=Role)
    code_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()
    # Not SET_NULL: that would reopen the invitation when the caregiver's account is deleted.
    redeemed_by = models.ForeignKey(User, on_delete=models.CASCADE, null=True, related_name="+")

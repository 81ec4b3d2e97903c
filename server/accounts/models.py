import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models


class User(AbstractBaseUser):
    class Role(models.TextChoices):
        PATIENT = "patient"
        STAFF = "staff"
        ADMIN = "admin"

    class StaffKind(models.TextChoices):
        DOCTOR = "doctor"
        NURSE = "nurse"
        EDUCATOR = "educator"
        DIETITIAN = "dietitian"
        COUNSELLOR = "counsellor"

    class Language(models.TextChoices):
        ENGLISH = "en"
        CHINESE = "zh-CN"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    phone = models.CharField(max_length=16, unique=True, help_text="E.164")
    display_name = models.CharField(max_length=40, blank=True)
    language = models.CharField(max_length=5, choices=Language, default=Language.ENGLISH)
    role = models.CharField(max_length=10, choices=Role, default=Role.PATIENT)
    staff_kind = models.CharField(max_length=10, choices=StaffKind, blank=True)
    verified = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True)
    deletion_requested_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "phone"

    @property
    def is_verified_staff(self) -> bool:
        return self.role == self.Role.STAFF and self.verified

    @property
    def is_admin(self) -> bool:
        return self.role == self.Role.ADMIN


class PhoneVerification(models.Model):
    """The current sign-in code of a phone number. The attempt count outlives a resend."""

    phone = models.CharField(max_length=16, primary_key=True)
    code_hash = models.CharField(max_length=64, blank=True)
    expires_at = models.DateTimeField(null=True)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    locked_until = models.DateTimeField(null=True)

import uuid

from django.db import models

from accounts.models import User
from profiles.models import PatientProfile, ProfileAccessGrant


class CarePlan(models.Model):
    class Phase(models.TextChoices):
        INTENSIVE = "intensive"
        FOLLOW_UP = "followUp"
        ENDED = "ended"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    profile = models.ForeignKey(PatientProfile, on_delete=models.CASCADE, related_name="care_plans")
    staff_user = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    grant = models.OneToOneField(
        ProfileAccessGrant, on_delete=models.SET_NULL, null=True, related_name="+"
    )
    phase = models.CharField(max_length=10, choices=Phase, default=Phase.INTENSIVE)
    intensive_start = models.DateField()
    interval_months = models.PositiveSmallIntegerField()
    next_follow_up = models.DateField(
        null=True, help_text="Provisional while intensive; null once ended."
    )
    end_date = models.DateField(null=True)
    notes = models.TextField(blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="unique_active_care_plan",
                fields=["profile"],
                condition=~models.Q(phase="ended"),
            )
        ]


class FollowUp(models.Model):
    class Status(models.TextChoices):
        SCHEDULED = "scheduled"
        DONE = "done"
        MISSED = "missed"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    care_plan = models.ForeignKey(
        CarePlan, on_delete=models.CASCADE, related_name="follow_ups", db_index=False
    )
    due_date = models.DateField()
    done_at = models.DateTimeField(null=True)
    notes = models.TextField(blank=True)
    status = models.CharField(max_length=10, choices=Status, default=Status.SCHEDULED)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["-created_at"]
        indexes = [models.Index(fields=["care_plan", "-created_at"])]
        constraints = [
            models.UniqueConstraint(
                name="unique_scheduled_follow_up",
                fields=["care_plan"],
                condition=models.Q(status="scheduled"),
            )
        ]

import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User
from profiles.models import PatientProfile, ProfileAccessGrant


class Consultation(models.Model):
    class Status(models.TextChoices):
        OPEN = "open"
        ASSIGNED = "assigned"
        CLOSED = "closed"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    profile = models.ForeignKey(
        PatientProfile, on_delete=models.CASCADE, related_name="consultations"
    )
    staff_user = models.ForeignKey(
        User, on_delete=models.SET_NULL, null=True, related_name="assigned_consultations"
    )
    grant = models.OneToOneField(
        ProfileAccessGrant, on_delete=models.SET_NULL, null=True, related_name="+"
    )
    status = models.CharField(max_length=10, choices=Status, default=Status.OPEN)
    subject = models.CharField(max_length=80)
    rating = models.PositiveSmallIntegerField(null=True)
    # The message counter. It is incremented only while this row is locked.
    last_message_id = models.PositiveIntegerField(default=0)
    owner_read_message_id = models.PositiveIntegerField(default=0)
    staff_read_message_id = models.PositiveIntegerField(default=0)
    opened_at = models.DateTimeField(default=timezone.now)
    last_activity_at = models.DateTimeField(default=timezone.now)
    escalated_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                name="consultation_queue", fields=["opened_at"], condition=models.Q(status="open")
            )
        ]

    @property
    def channel_id(self) -> str:
        """The name of the Channels group that the chat's sockets join."""
        return f"consultation.{self.id}"


class Message(models.Model):
    pk = models.CompositePrimaryKey("consultation_id", "id")
    # Counts from 1 within the consultation, without gaps and in commit order.
    id = models.PositiveIntegerField()
    consultation = models.ForeignKey(
        Consultation, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    client_id = models.UUIDField()
    sender = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    text = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="unique_message_client_id", fields=["consultation", "client_id"]
            )
        ]


class GlucoseAttachment(models.Model):
    """A copy of the readings before the question. Later changes to the log do not alter it."""

    consultation = models.OneToOneField(
        Consultation, on_delete=models.CASCADE, primary_key=True, related_name="attachment"
    )
    day_count = models.PositiveSmallIntegerField()
    readings = models.JSONField()


class DutyStatus(models.Model):
    user = models.OneToOneField(
        User, on_delete=models.CASCADE, primary_key=True, related_name="duty_status"
    )
    is_on_duty = models.BooleanField(default=False)

import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User


class Notification(models.Model):
    class Kind(models.TextChoices):
        CONSULTATION_ASSIGNED = "consultationAssigned"
        CONSULTATION_MESSAGE = "consultationMessage"
        CONSULTATION_CLOSED = "consultationClosed"
        CONSULTATION_ESCALATED = "consultationEscalated"
        CARE_PLAN_STARTED = "carePlanStarted"
        CARE_PLAN_ENDED = "carePlanEnded"
        FOLLOW_UP_SCHEDULED = "followUpScheduled"
        FOLLOW_UP_MISSED = "followUpMissed"
        STAFF_VERIFIED = "staffVerified"
        STAFF_REJECTED = "staffRejected"
        STAFF_REVOKED = "staffRevoked"
        POST_COMMENTED = "postCommented"
        POST_RESTORED = "postRestored"
        POST_REMOVED = "postRemoved"
        ORDER_CONFIRMED = "orderConfirmed"
        ORDER_PAID = "orderPaid"
        ORDER_SHIPPED = "orderShipped"
        ORDER_COMPLETED = "orderCompleted"
        ORDER_CANCELLED = "orderCancelled"
        MEMBERSHIP_ACTIVATED = "membershipActivated"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="notifications")
    kind = models.CharField(max_length=30, choices=Kind)
    route_name = models.CharField(max_length=40, help_text="The app route that it opens.")
    route_params = models.JSONField(default=dict)
    event_count = models.PositiveIntegerField(
        default=1, help_text="How often the event occurred while the notification was unread."
    )
    is_read = models.BooleanField(default=False)
    occurred_at = models.DateTimeField(default=timezone.now, help_text="Of the latest event.")
    pushed_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["user", "-occurred_at"])]
        constraints = [
            models.UniqueConstraint(
                name="unique_notification_subject",
                fields=["user", "kind", "route_name", "route_params"],
            )
        ]

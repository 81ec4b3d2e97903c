import uuid

from django.db import models

from accounts.models import User


class StaffApplication(models.Model):
    """Its details never change, so an admin approves exactly what they have read."""

    class Status(models.TextChoices):
        PENDING = "pending"
        APPROVED = "approved"
        REJECTED = "rejected"
        REVOKED = "revoked"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="staff_applications")
    staff_kind = models.CharField(max_length=10, choices=User.StaffKind)
    full_name = models.CharField(max_length=40)
    workplace = models.CharField(max_length=100)
    licence_number = models.CharField(max_length=40)
    status = models.CharField(max_length=10, choices=Status, default=Status.PENDING)
    reason = models.CharField(
        max_length=300, blank=True, help_text="Why it was rejected or revoked."
    )
    decided_by = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    decided_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["-created_at"]
        constraints = [
            models.UniqueConstraint(
                name="unique_pending_staff_application",
                fields=["user"],
                condition=models.Q(status="pending"),
            )
        ]

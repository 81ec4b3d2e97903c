from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.locking import lock_user
from accounts.models import User
from accounts.signals import staff_verification_revoked
from core.errors import ConflictError
from notifications.models import Notification
from notifications.services import notify_operator, notify_users
from staff.models import StaffApplication

Status = StaffApplication.Status


def get_pending_applications() -> QuerySet[StaffApplication]:
    return StaffApplication.objects.filter(status=Status.PENDING, user__is_active=True)


@transaction.atomic
def submit_application(*, user: User, fields: dict[str, str]) -> StaffApplication:
    """Replaces a pending application. A repeated request returns it unchanged."""
    lock_user(user)
    require_no_staff_access(user)
    pending_applications = get_pending_applications().filter(user=user)
    if identical_application := pending_applications.filter(**fields).first():
        return identical_application
    pending_applications.delete()
    application = user.staff_applications.create(**fields)
    notify_operator(
        subject="New staff application",
        message=f"An application as {application.staff_kind} is waiting in the app's Staff tab.",
    )
    return application


@transaction.atomic
def withdraw_application(*, user: User) -> None:
    """Deletes a pending application, and returns unverified staff to the patient role."""
    lock_user(user)
    require_no_staff_access(user)
    get_pending_applications().filter(user=user).delete()
    set_role(user, User.Role.PATIENT)


@transaction.atomic
def approve_application(*, application: StaffApplication, admin_user: User) -> None:
    user = application.user
    decide_application(application, status=Status.APPROVED, admin_user=admin_user)
    user.role = User.Role.STAFF
    user.staff_kind = application.staff_kind
    user.verified = True
    user.display_name = user.display_name or application.full_name
    user.save()
    notify_applicant(user, Notification.Kind.STAFF_VERIFIED)


@transaction.atomic
def reject_application(*, application: StaffApplication, admin_user: User, reason: str) -> None:
    decide_application(application, status=Status.REJECTED, admin_user=admin_user, reason=reason)
    notify_applicant(application.user, Notification.Kind.STAFF_REJECTED)


@transaction.atomic
def revoke_verification(*, user: User, admin_user: User, reason: str) -> None:
    """The role stays staff, with which the app works without a patient profile."""
    lock_user(user)
    if user.is_verified_staff:
        end_staff_access(user, admin_user=admin_user, reason=reason)
        notify_applicant(user, Notification.Kind.STAFF_REVOKED)


@transaction.atomic
def grant_admin_role(*, phone: str) -> User:
    user, _ = User.objects.get_or_create(phone=phone)
    lock_user(user)
    if not user.is_active:
        raise ConflictError("account_inactive", f"The account of {phone} is inactive")
    if user.is_verified_staff:
        # An admin may read no log, so their consultations and care plans must end.
        end_staff_access(user, admin_user=None, reason="")
    get_pending_applications().filter(user=user).delete()
    set_role(user, User.Role.ADMIN)
    return user


def decide_application(
    application: StaffApplication, *, status: str, admin_user: User, reason: str = ""
) -> None:
    lock_user(application.user)
    pending_applications = get_pending_applications().filter(id=application.id)
    updated_count = pending_applications.update(
        status=status, reason=reason, decided_by=admin_user, decided_at=timezone.now()
    )
    if updated_count == 0:
        raise ConflictError(
            "application_not_pending", f"Application {application.id} is not pending"
        )


def end_staff_access(user: User, *, admin_user: User | None, reason: str) -> None:
    user.verified = False
    user.save(update_fields=["verified"])
    user.staff_applications.filter(status=Status.APPROVED).update(
        status=Status.REVOKED, reason=reason, decided_by=admin_user, decided_at=timezone.now()
    )
    staff_verification_revoked.send(sender=User, user=user)


def set_role(user: User, role: str) -> None:
    user.role = role
    user.staff_kind = ""
    user.save(update_fields=["role", "staff_kind"])


def require_no_staff_access(user: User) -> None:
    if user.is_verified_staff or user.is_admin:
        raise ConflictError("already_staff", "user is already verified staff or an admin")


def notify_applicant(user: User, kind: str) -> None:
    notify_users(users=[user], kind=kind, route_name="StaffApplication")

import uuid

from django.db import transaction

from accounts.signals import account_deletion_requested, staff_verification_revoked
from accounts.tests.factories import AdminFactory, StaffFactory
from core.tests.helpers import create_client
from profiles.tests.factories import GrantFactory


def build_question_body(profile, **overrides):
    return {
        "id": str(uuid.uuid4()),
        "profileId": str(profile.id),
        "subject": "High after breakfast",
        "text": "Is 12 after breakfast expected?",
        "attachedDayCount": 3,
        **overrides,
    }


def build_message_body(**overrides):
    return {"clientId": str(uuid.uuid4()), "text": "Hello", **overrides}


def post_action(consultation, user, action):
    return create_client(user).post(f"/consultations/{consultation.id}/{action}")


def post_message(consultation, sender, **overrides):
    path = f"/consultations/{consultation.id}/messages"
    return create_client(sender).post(path, build_message_body(**overrides))


def put_read_position(consultation, user, message_id):
    path = f"/consultations/{consultation.id}/read-position"
    return create_client(user).put(path, {"messageId": message_id})


@transaction.atomic
def revoke_assigned_staff(consultation):
    staff_user = unverify_assigned_staff(consultation)
    staff_verification_revoked.send(sender=None, user=staff_user)
    return staff_user


def unverify_assigned_staff(consultation):
    consultation.staff_user.verified = False
    consultation.staff_user.save()
    return consultation.staff_user


@transaction.atomic
def request_deletion(user):
    user.is_active = False
    user.save()
    account_deletion_requested.send(sender=None, user=user)


# Each function takes an assigned consultation and returns a user who must not read it.
UNAUTHORIZED_STAFF = {
    "unassigned": lambda consultation: StaffFactory(),
    "unverified": unverify_assigned_staff,
    "revoked": revoke_assigned_staff,
    "admin": lambda consultation: AdminFactory(),
}
UNAUTHORIZED_USERS = {
    **UNAUTHORIZED_STAFF,
    "caregiver": lambda consultation: GrantFactory(profile=consultation.profile).user,
}

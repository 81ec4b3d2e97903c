from accounts.models import User
from consultations.models import Consultation
from notifications.services import notify_users


def get_other_participant(consultation: Consultation, user: User) -> User | None:
    if user.id == consultation.profile.owner_user_id:
        return consultation.staff_user
    return consultation.profile.owner_user


def get_read_field_name(consultation: Consultation, user: User) -> str:
    """Returns the Consultation field with the id of the last message that `user` has read."""
    is_staff_user = user.id == consultation.staff_user_id
    return "staff_read_message_id" if is_staff_user else "owner_read_message_id"


def count_unread_messages(consultation: Consultation, user: User) -> int:
    read_message_id = getattr(consultation, get_read_field_name(consultation, user))
    return consultation.last_message_id - read_message_id


def notify_participant(consultation: Consultation, user: User | None, kind: str) -> None:
    notify_users(
        users=[user] if user else [],
        kind=kind,
        route_name="Consultation",
        route_params={"consultationId": str(consultation.id)},
    )

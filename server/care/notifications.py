from care.models import CarePlan
from notifications.services import notify_users


def notify_owner(plan: CarePlan, kind: str) -> None:
    notify_users(
        users=[plan.profile.owner_user],
        kind=kind,
        route_name="CarePlan",
        route_params={"profileId": str(plan.profile_id)},
    )


def notify_staff_user(plan: CarePlan, kind: str) -> None:
    if plan.staff_user:
        notify_users(users=[plan.staff_user], kind=kind, route_name="Patients")

import pytest

from accounts.signals import account_deletion_requested, staff_verification_revoked
from accounts.tests.factories import AdminFactory, StaffFactory
from care.models import CarePlan
from care.tests.access_rules import PLAN_ENDPOINTS, build_path_parameters
from care.tests.factories import CarePlanFactory, FollowUpFactory
from consultations.tests.factories import AssignedConsultationFactory
from core.tests.helpers import create_client
from profiles.tests.factories import GrantFactory

LOG_PATH = "/profiles/{profileId}/entries?firstDay=2026-01-05&lastDay=2026-01-05"


def create_unassigned_staff(plan):
    return StaffFactory()


def create_admin(plan):
    return AdminFactory()


def clear_verification(plan):
    plan.staff_user.verified = False
    plan.staff_user.save()
    return plan.staff_user


def revoke_verification(plan):
    staff_verification_revoked.send(None, user=clear_verification(plan))
    return plan.staff_user


def get_log_status(plan):
    client = create_client(plan.staff_user)
    return client.get(LOG_PATH.format(profileId=plan.profile_id)).status_code


@pytest.mark.parametrize("endpoint", [*PLAN_ENDPOINTS, f"GET {LOG_PATH}"])
@pytest.mark.parametrize(
    "prepare_user",
    [create_unassigned_staff, clear_verification, revoke_verification, create_admin],
)
def test_log_and_plan_are_hidden_outside_the_care_team(prepare_user, endpoint):
    follow_up = FollowUpFactory()
    client = create_client(prepare_user(follow_up.care_plan))
    method, path = endpoint.format(**build_path_parameters(follow_up)).split()

    assert client.generic(method, path).status_code == 404


@pytest.mark.parametrize(("is_shared", "expected_status"), [(True, 200), (False, 404)])
def test_plan_staff_reads_the_log_only_while_it_is_shared(is_shared, expected_status):
    plan = CarePlanFactory(profile__share_log_with_care_team=is_shared)

    assert get_log_status(plan) == expected_status


def test_new_verification_does_not_restore_log_access():
    plan = CarePlanFactory()
    staff_user = revoke_verification(plan)

    staff_user.verified = True
    staff_user.save()

    assert get_log_status(plan) == 404


def test_ending_the_plan_ends_log_access():
    plan = CarePlanFactory()

    create_client(plan.profile.owner_user).post(f"/care-plans/{plan.id}/end")

    assert get_log_status(plan) == 404


def test_ending_the_plan_keeps_the_access_of_a_consultation():
    plan = CarePlanFactory()
    AssignedConsultationFactory(profile=plan.profile, staff_user=plan.staff_user)

    create_client(plan.staff_user).post(f"/care-plans/{plan.id}/end")

    assert get_log_status(plan) == 200


def test_consulting_staff_learns_only_that_a_colleague_has_a_plan():
    plan = CarePlanFactory()
    consultation = AssignedConsultationFactory(profile=plan.profile)

    patient = create_client(consultation.staff_user).get(f"/patients/{plan.profile_id}").json()

    assert (patient["hasColleaguePlan"], patient["carePlan"]) == (True, None)


def test_caregiver_reads_the_plan():
    plan = CarePlanFactory()
    client = create_client(GrantFactory(profile=plan.profile).user)

    plans = client.get(f"/profiles/{plan.profile_id}/care-plans").json()

    assert [item["id"] for item in plans] == [str(plan.id)]


def test_caregiver_cannot_end_the_plan():
    plan = CarePlanFactory()
    client = create_client(GrantFactory(profile=plan.profile).user)

    assert client.post(f"/care-plans/{plan.id}/end").status_code == 404


def test_owner_cannot_edit_the_plan():
    plan = CarePlanFactory()
    client = create_client(plan.profile.owner_user)

    assert client.put(f"/care-plans/{plan.id}", {"intervalMonths": 3}).status_code == 404


@pytest.mark.parametrize("path", ["/patients", "/patients/{patientId}", LOG_PATH])
def test_staff_responses_forbid_http_caching(path):
    follow_up = FollowUpFactory()
    client = create_client(follow_up.care_plan.staff_user)

    response = client.get(path.format(**build_path_parameters(follow_up)))

    assert (response.status_code, "no-store" in response["Cache-Control"]) == (200, True)


@pytest.mark.parametrize(
    ("signal", "get_user"),
    [
        (staff_verification_revoked, lambda plan: plan.staff_user),
        (account_deletion_requested, lambda plan: plan.staff_user),
        (account_deletion_requested, lambda plan: plan.profile.owner_user),
    ],
    ids=["staff revoked", "staff deleted", "owner deleted"],
)
def test_account_change_ends_the_plan(signal, get_user):
    plan = CarePlanFactory()

    signal.send(None, user=get_user(plan))

    plan.refresh_from_db()
    assert plan.phase == CarePlan.Phase.ENDED


def test_plan_outlives_its_staff_member():
    plan = CarePlanFactory(notes="Check at 03:00")
    client = create_client(plan.profile.owner_user)

    plan.staff_user.delete()

    [body] = client.get(f"/profiles/{plan.profile_id}/care-plans").json()
    assert (body["staff"], body["notes"]) == (None, "Check at 03:00")


def test_deleting_the_owner_deletes_the_plan():
    FollowUpFactory().care_plan.profile.owner_user.delete()

    assert not CarePlan.objects.exists()

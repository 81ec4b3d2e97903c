import uuid

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import UserFactory
from core.tests.helpers import create_client
from logbook.models import LogEntry
from logbook.tests.helpers import build_entry_body, post_sync
from profiles.models import PatientProfile
from profiles.services import update_profile
from profiles.tests.factories import GrantFactory, ProfileFactory


def build_profile_body(**overrides):
    return {
        "id": uuid.uuid4(),
        "name": "王小明",
        "birthDate": "2018-03-01",
        "diagnosisDate": "2025-06-10",
        "sex": "male",
        "targetLow": 3.9,
        "targetHigh": 10,
        **overrides,
    }


def test_targets_are_json_numbers():
    body = create_client(UserFactory()).post("/profiles", build_profile_body()).json()

    assert (body["targetLow"], body["targetHigh"]) == (3.9, 10)


def test_repeated_request_creates_one_profile():
    client = create_client(UserFactory())
    body = build_profile_body()

    client.post("/profiles", body)
    client.post("/profiles", body)

    assert PatientProfile.objects.count() == 1


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"diagnosisDate": "2017-01-01"}, {"diagnosisDate": ["before_birth"]}),
        ({"diagnosisDate": "2999-01-01"}, {"diagnosisDate": ["future_date"]}),
        ({"targetLow": 7, "targetHigh": 7}, {"targetHigh": ["not_above_low"]}),
    ],
)
def test_inconsistent_profile_is_refused(overrides, expected_errors):
    response = create_client(UserFactory()).post("/profiles", build_profile_body(**overrides))

    assert response.json()["fieldErrors"] == expected_errors


def test_list_omits_profiles_of_other_users():
    ProfileFactory()

    assert create_client(UserFactory()).get("/profiles").json() == []


@pytest.mark.parametrize("role", ["editor", "viewer"])
def test_list_states_the_caregiver_role(role):
    grant = GrantFactory(role=role)

    assert create_client(grant.user).get("/profiles").json()[0]["accessRole"] == role


def test_editor_cannot_change_the_profile():
    grant = GrantFactory()

    response = create_client(grant.user).patch(f"/profiles/{grant.profile_id}", {"name": "Other"})

    assert response.status_code == 404


def test_update_keeps_a_concurrently_advanced_log_revision():
    profile = ProfileFactory()
    PatientProfile.objects.update(log_revision=7)

    update_profile(profile=profile, fields={"name": "Other"})

    assert PatientProfile.objects.get().log_revision == 7


def test_unit_switch_keeps_the_stored_target():
    profile = ProfileFactory(unit="mgdL", target_low="4.1667")

    response = create_client(profile.owner_user).patch(f"/profiles/{profile.id}", {"unit": "mmolL"})

    assert response.json()["targetLow"] == 4.1667


def test_editor_cannot_delete_the_profile():
    grant = GrantFactory()

    assert create_client(grant.user).delete(f"/profiles/{grant.profile_id}").status_code == 404


def test_deletion_removes_only_that_profiles_entries():
    profile = ProfileFactory()
    sibling_profile = ProfileFactory(owner_user=profile.owner_user)
    entry = build_entry_body()
    post_sync(profile, [entry])
    post_sync(sibling_profile, [entry])

    create_client(profile.owner_user).delete(f"/profiles/{profile.id}")

    assert LogEntry.objects.get().profile == sibling_profile


def test_deletion_removes_the_log_in_one_statement_without_loading_it():
    profile = ProfileFactory()
    post_sync(profile, [build_entry_body() for _ in range(3)])

    with CaptureQueriesContext(connection) as queries:
        create_client(profile.owner_user).delete(f"/profiles/{profile.id}")

    log_statements = [query["sql"] for query in queries if "logbook_logentry" in query["sql"]]
    assert [statement.split()[0] for statement in log_statements] == ["DELETE"]

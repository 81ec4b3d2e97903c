from datetime import timedelta

import pytest
from django.utils import timezone

from consultations.models import Message
from consultations.tests.factories import AssignedConsultationFactory
from consultations.tests.helpers import build_question_body, post_action
from core.tests.helpers import create_client
from logbook.tests.helpers import build_entry_body, post_sync
from profiles.tests.factories import GrantFactory, ProfileFactory


def post_question(profile, user=None, **overrides):
    client = create_client(user or profile.owner_user)
    return client.post("/consultations", build_question_body(profile, **overrides))


def build_past_entry(hours_ago, **overrides):
    time = timezone.now() - timedelta(hours=hours_ago)
    return build_entry_body(time=time.isoformat(), **overrides)


def get_attached_readings(profile):
    path = f"/consultations/{profile.consultations.get().id}/attachment"
    return create_client(profile.owner_user).get(path).json()["readings"]


def put_rating(consultation, user, rating):
    return create_client(user).put(f"/consultations/{consultation.id}/rating", {"rating": rating})


def test_question_is_the_first_message():
    post_question(ProfileFactory(), text="早餐后血糖偏高")

    assert list(Message.objects.values_list("id", "text")) == [(1, "早餐后血糖偏高")]


def test_repeated_request_opens_one_consultation():
    profile = ProfileFactory()
    first_body = post_question(profile).json()

    second_body = post_question(profile, id=first_body["id"]).json()

    assert second_body == first_body


def test_id_of_another_profiles_consultation_is_refused(consultation):
    assert post_question(ProfileFactory(), id=consultation.id).json()["code"] == "id_in_use"


def test_editor_cannot_open_consultation():
    grant = GrantFactory()

    assert post_question(grant.profile, grant.user).status_code == 404


def test_attachment_holds_only_undeleted_readings_of_the_period():
    profile = ProfileFactory()
    entries = [
        build_past_entry(71, glucoseMmol=6.1),
        build_past_entry(73),
        build_past_entry(1, deleted=True),
        build_past_entry(1, type="note", note="Private"),
    ]
    post_sync(profile, entries)

    post_question(profile, attachedDayCount=3)

    assert [reading["glucoseMmol"] for reading in get_attached_readings(profile)] == [6.1]


def test_attachment_omits_the_note_of_a_reading():
    profile = ProfileFactory()
    post_sync(profile, [build_past_entry(1, note="Private")])

    post_question(profile)

    assert "note" not in get_attached_readings(profile)[0]


def test_attachment_excludes_readings_logged_afterwards():
    profile = ProfileFactory()
    post_question(profile)

    post_sync(profile, [build_past_entry(1)])

    assert get_attached_readings(profile) == []


def test_zero_days_attaches_nothing():
    profile = ProfileFactory()
    post_sync(profile, [build_past_entry(-0.05)])

    post_question(profile, attachedDayCount=0)

    assert get_attached_readings(profile) == []


@pytest.mark.parametrize("participant", ["owner", "staff_user"])
def test_either_participant_closes(request, consultation, participant):
    response = post_action(consultation, request.getfixturevalue(participant), "close")

    assert response.json()["status"] == "closed"


def test_rating_before_close_is_refused(consultation, owner):
    assert put_rating(consultation, owner, 5).json()["code"] == "consultation_not_closed"


@pytest.mark.parametrize(("rating", "expected_status"), [(0, 400), (1, 200), (5, 200), (6, 400)])
def test_rating_after_close_is_one_to_five(consultation, owner, rating, expected_status):
    post_action(consultation, owner, "close")

    assert put_rating(consultation, owner, rating).status_code == expected_status


def test_staff_cannot_rate(consultation, staff_user):
    post_action(consultation, staff_user, "close")

    assert put_rating(consultation, staff_user, 5).status_code == 404


def test_list_has_a_constant_query_count(consultation, owner, django_assert_num_queries):
    AssignedConsultationFactory.create_batch(5, profile=consultation.profile)

    with django_assert_num_queries(2):
        create_client(owner).get("/consultations")

import re
from datetime import timedelta
from functools import partial

import pytest
import time_machine
from django.utils import timezone

from accounts.tests.factories import UserFactory
from core.tests.helpers import create_client, run_concurrently
from profiles.models import ProfileInvitation
from profiles.tests.factories import GrantFactory, InvitationFactory, ProfileFactory

CODE = "ABCDE-23456"


def post_invitation(profile, *, role="editor", user=None):
    client = create_client(user or profile.owner_user)
    return client.post(f"/profiles/{profile.id}/invitations", {"role": role})


def redeem_code(code, user=None):
    return create_client(user or UserFactory()).post("/invitations/redeem", {"code": code})


def delete_invitation(invitation, user=None):
    client = create_client(user or invitation.profile.owner_user)
    return client.delete(f"/profiles/{invitation.profile_id}/invitations/{invitation.id}")


@pytest.mark.parametrize("role", ["editor", "viewer"])
def test_code_grants_the_invited_role(role):
    code = post_invitation(ProfileFactory(), role=role).json()["code"]

    assert redeem_code(code).json()["accessRole"] == role


def test_code_is_two_groups_of_five_unambiguous_characters():
    code = post_invitation(ProfileFactory()).json()["code"]

    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{5}-[2-9A-HJKMNP-Z]{5}", code)


def test_code_is_not_stored():
    code = post_invitation(ProfileFactory()).json()["code"]

    stored_text = str(ProfileInvitation.objects.values().get())
    assert code.replace("-", "") not in stored_text.replace("-", "")


@pytest.mark.parametrize(
    "typed_code",
    [
        "abcde-23456",
        "ABCDE23456",
        " abc de 234 56\n",
        "ABCDE\N{EN DASH}23456",
        "ＡＢＣｄｅ－２３４５６",
        "ABCDE\N{IDEOGRAPHIC SPACE}23456",
        "a\N{SIX-PER-EM SPACE}bcde\N{ZERO WIDTH SPACE}23456",
    ],
)
def test_code_is_accepted_as_typed(typed_code):
    InvitationFactory(code=CODE)

    assert redeem_code(typed_code).status_code == 200


@pytest.mark.parametrize("typed_code", ["ABCDE-23457", "ABCDE", "-", "邀请码"])
def test_wrong_code_is_refused(typed_code):
    InvitationFactory(code=CODE)

    assert redeem_code(typed_code).json()["code"] == "invitation_not_found"


@pytest.mark.parametrize(("age_hours", "expected_error"), [(71, None), (72, "invitation_expired")])
def test_code_expires_after_72_hours(age_hours, expected_error):
    code = post_invitation(ProfileFactory()).json()["code"]

    with time_machine.travel(timezone.now() + timedelta(hours=age_hours)):
        assert redeem_code(code).json().get("code") == expected_error


def test_second_user_cannot_reuse_a_code():
    InvitationFactory(code=CODE)
    redeem_code(CODE)

    assert redeem_code(CODE).json()["code"] == "invitation_used"


@pytest.mark.django_db(transaction=True)
def test_concurrent_redemptions_admit_one_user():
    InvitationFactory(code=CODE)
    users = UserFactory.create_batch(6)

    responses = run_concurrently([partial(redeem_code, CODE, user) for user in users])

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_codes_give_a_user_one_grant():
    profile, user = ProfileFactory(), UserFactory()
    codes = [post_invitation(profile).json()["code"] for _ in range(4)]

    run_concurrently([partial(redeem_code, code, user) for code in codes])

    assert profile.grants.count() == 1


def test_repeated_redemption_by_the_same_user_succeeds():
    InvitationFactory(code=CODE)
    user = UserFactory()
    redeem_code(CODE, user)

    assert redeem_code(CODE, user).status_code == 200


def test_revoked_caregiver_cannot_reuse_their_code():
    grant = GrantFactory(revoked_at=timezone.now())
    InvitationFactory(code=CODE, profile=grant.profile, redeemed_by=grant.user)

    assert redeem_code(CODE, grant.user).json()["code"] == "invitation_used"


def test_revoked_editor_rejoins_with_the_role_of_the_new_code():
    grant = GrantFactory(role="editor", revoked_at=timezone.now())
    InvitationFactory(code=CODE, profile=grant.profile, role="viewer")

    assert redeem_code(CODE, grant.user).json()["accessRole"] == "viewer"


def test_member_is_refused():
    grant = GrantFactory(role="viewer")
    InvitationFactory(code=CODE, profile=grant.profile)

    assert redeem_code(CODE, grant.user).json()["code"] == "already_member"


def test_owner_does_not_consume_their_own_code():
    invitation = InvitationFactory(code=CODE)

    redeem_code(CODE, invitation.profile.owner_user)

    assert redeem_code(CODE).status_code == 200


def test_code_of_a_deactivated_owner_is_refused():
    InvitationFactory(code=CODE, profile__owner_user__is_active=False)

    assert redeem_code(CODE).json()["code"] == "invitation_not_found"


def test_eleventh_attempt_in_an_hour_is_throttled():
    user = UserFactory()

    statuses = [redeem_code(CODE, user).status_code for _ in range(11)]

    assert statuses == [404] * 10 + [429]


def test_withdrawn_code_is_refused():
    delete_invitation(InvitationFactory(code=CODE))

    assert redeem_code(CODE).json()["code"] == "invitation_not_found"


def test_redeemed_invitation_cannot_be_withdrawn():
    invitation = InvitationFactory(redeemed_by=UserFactory())

    assert delete_invitation(invitation).json()["code"] == "invitation_used"


def test_editor_cannot_invite():
    grant = GrantFactory()

    assert post_invitation(grant.profile, user=grant.user).status_code == 404


def test_editor_cannot_withdraw_an_invitation():
    grant = GrantFactory()
    invitation = InvitationFactory(profile=grant.profile)

    assert delete_invitation(invitation, grant.user).status_code == 404


def test_care_team_role_cannot_be_invited():
    assert post_invitation(ProfileFactory(), role="careTeam").status_code == 400


def test_open_invitations_count_towards_the_caregiver_limit():
    profile = GrantFactory().profile
    InvitationFactory.create_batch(19, profile=profile)

    assert post_invitation(profile).json()["code"] == "too_many_caregivers"

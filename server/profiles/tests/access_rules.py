from core.tests.helpers import AccessRule
from profiles.tests.factories import GrantFactory, InvitationFactory, ProfileFactory
from profiles.tests.test_profiles import build_profile_body


def create_profile_request():
    return {"id": ProfileFactory().id}


def create_caregiver_request():
    grant = GrantFactory()
    return {"profileId": grant.profile_id, "userId": grant.user_id, "body": {"role": "viewer"}}


def create_invitation_request():
    invitation = InvitationFactory()
    return {"profileId": invitation.profile_id, "invitationId": invitation.id}


CAREGIVER_RULE = AccessRule(other_user=404, create_request=create_caregiver_request)

ACCESS_RULES = {
    "GET /me/caregivers": AccessRule(other_user=200),
    "GET /profiles": AccessRule(other_user=200),
    "POST /profiles": AccessRule(
        other_user=409, create_request=lambda: {"body": build_profile_body(id=ProfileFactory().id)}
    ),
    "GET /profiles/{id}": AccessRule(other_user=404, create_request=create_profile_request),
    "PATCH /profiles/{id}": AccessRule(other_user=404, create_request=create_profile_request),
    "DELETE /profiles/{id}": AccessRule(other_user=404, create_request=create_profile_request),
    "GET /profiles/{profileId}/sharing": CAREGIVER_RULE,
    "PUT /profiles/{profileId}/caregivers/{userId}": CAREGIVER_RULE,
    "DELETE /profiles/{profileId}/caregivers/{userId}": CAREGIVER_RULE,
    "POST /profiles/{profileId}/invitations": CAREGIVER_RULE,
    "DELETE /profiles/{profileId}/invitations/{invitationId}": AccessRule(
        other_user=404, create_request=create_invitation_request
    ),
    "POST /invitations/redeem": AccessRule(
        other_user=404, create_request=lambda: {"body": {"code": "ABCDE-23456"}}
    ),
}

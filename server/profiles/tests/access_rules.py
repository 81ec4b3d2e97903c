from core.tests.helpers import AccessRule
from profiles.tests.factories import ProfileFactory
from profiles.tests.test_profiles import build_profile_body


def create_profile_request():
    return {"id": ProfileFactory().id}


ACCESS_RULES = {
    "GET /profiles": AccessRule(other_user=200),
    "POST /profiles": AccessRule(
        other_user=409, create_request=lambda: {"body": build_profile_body(id=ProfileFactory().id)}
    ),
    "GET /profiles/{id}": AccessRule(other_user=404, create_request=create_profile_request),
    "PATCH /profiles/{id}": AccessRule(other_user=404, create_request=create_profile_request),
    "DELETE /profiles/{id}": AccessRule(other_user=404, create_request=create_profile_request),
}

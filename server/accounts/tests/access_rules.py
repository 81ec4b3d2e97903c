from accounts.tests.factories import UserFactory
from core.tests.helpers import AccessRule


def create_sign_in_request():
    return {"body": {"phone": UserFactory().phone, "code": "000000"}}


def create_token_request():
    return {"body": {"refresh": "invalid"}}


ACCESS_RULES = {
    "POST /auth/code": AccessRule(
        anonymous=200, other_user=200, create_request=create_sign_in_request
    ),
    "POST /auth/sign-in": AccessRule(other_user=401, create_request=create_sign_in_request),
    "POST /auth/refresh": AccessRule(other_user=401, create_request=create_token_request),
    "POST /auth/sign-out": AccessRule(
        anonymous=204, other_user=204, create_request=create_token_request
    ),
    "GET /me": AccessRule(other_user=200),
    "PATCH /me": AccessRule(other_user=200),
    "DELETE /me": AccessRule(other_user=204),
}

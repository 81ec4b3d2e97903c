from core.tests.helpers import AccessRule

ACCESS_RULES = {
    "GET /config": AccessRule(anonymous=200, other_user=200),
    "GET /health": AccessRule(anonymous=200, other_user=200),
}

from accounts.tests.factories import StaffFactory
from core.tests.helpers import AccessRule
from staff.tests.factories import StaffApplicationFactory
from staff.tests.test_applications import APPLICATION_BODY

DECISION_RULE = AccessRule(
    other_user=403, create_request=lambda: {"id": StaffApplicationFactory().id}
)

ACCESS_RULES = {
    "GET /me/staff-application": AccessRule(other_user=200),
    "POST /me/staff-application": AccessRule(
        other_user=201, create_request=lambda: {"body": APPLICATION_BODY}
    ),
    "DELETE /me/staff-application": AccessRule(other_user=204),
    "GET /admin/summary": AccessRule(other_user=403),
    "GET /admin/staff-applications": AccessRule(other_user=403),
    "POST /admin/staff-applications/{id}/approve": DECISION_RULE,
    "POST /admin/staff-applications/{id}/reject": DECISION_RULE,
    "GET /admin/staff": AccessRule(other_user=403),
    "POST /admin/staff/{id}/revoke": AccessRule(
        other_user=403, create_request=lambda: {"id": StaffFactory().id}
    ),
}

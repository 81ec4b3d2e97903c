from care.tests.factories import FollowUpFactory
from core.tests.helpers import AccessRule


def build_path_parameters(follow_up):
    plan = follow_up.care_plan
    return {
        "patientId": plan.profile_id,
        "profileId": plan.profile_id,
        "planId": plan.id,
        "followUpId": follow_up.id,
    }


PLAN_ENDPOINTS = [
    "GET /patients/{patientId}",
    "POST /patients/{patientId}/care-plans",
    "GET /profiles/{profileId}/care-plans",
    "PUT /care-plans/{planId}",
    "POST /care-plans/{planId}/end",
    "POST /care-plans/{planId}/check-ins",
    "PUT /follow-ups/{followUpId}",
    "POST /follow-ups/{followUpId}/complete",
]
PLAN_RULE = AccessRule(
    other_user=404, create_request=lambda: build_path_parameters(FollowUpFactory())
)

ACCESS_RULES = {
    "GET /patients": AccessRule(other_user=403),
    **dict.fromkeys(PLAN_ENDPOINTS, PLAN_RULE),
}

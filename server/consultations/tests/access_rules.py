from consultations.tests.factories import ConsultationFactory
from consultations.tests.helpers import build_message_body, build_question_body
from core.tests.helpers import AccessRule
from profiles.tests.factories import ProfileFactory


def build_rule(other_user=404, body=None):
    return AccessRule(
        other_user=other_user,
        create_request=lambda: {"consultationId": ConsultationFactory().id, "body": body},
    )


ACCESS_RULES = {
    "GET /consultations": AccessRule(other_user=200),
    "POST /consultations": AccessRule(
        other_user=404, create_request=lambda: {"body": build_question_body(ProfileFactory())}
    ),
    "GET /consultations/queue": AccessRule(other_user=403),
    "GET /consultations/assigned": AccessRule(other_user=403),
    "GET /consultations/duty-status": AccessRule(other_user=403),
    "PUT /consultations/duty-status": AccessRule(other_user=403),
    "GET /consultations/{consultationId}": build_rule(),
    "GET /consultations/{consultationId}/attachment": build_rule(),
    "GET /consultations/{consultationId}/messages": build_rule(),
    "POST /consultations/{consultationId}/messages": build_rule(body=build_message_body()),
    "PUT /consultations/{consultationId}/read-position": build_rule(body={"messageId": 1}),
    "POST /consultations/{consultationId}/accept": build_rule(other_user=403),
    "POST /consultations/{consultationId}/close": build_rule(),
    "PUT /consultations/{consultationId}/rating": build_rule(body={"rating": 5}),
}

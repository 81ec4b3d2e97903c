from core.tests.helpers import AccessRule
from notifications.tests.factories import NotificationFactory

ACCESS_RULES = {
    "GET /notifications": AccessRule(other_user=200),
    "GET /notifications/unread": AccessRule(other_user=200),
    "POST /notifications/read-all": AccessRule(other_user=204),
    "POST /notifications/{id}/read": AccessRule(
        other_user=404, create_request=lambda: {"id": NotificationFactory().id}
    ),
}

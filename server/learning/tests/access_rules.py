from core.tests.helpers import AccessRule
from learning.tests.factories import LectureFactory, create_article


def create_article_request():
    return {"id": create_article().id}


def create_lecture_request():
    return {"id": LectureFactory().id}


ACCESS_RULES = {
    "GET /articles": AccessRule(other_user=200),
    "GET /articles/{id}": AccessRule(other_user=200, create_request=create_article_request),
    "PUT /articles/{id}": AccessRule(other_user=403, create_request=create_article_request),
    "DELETE /articles/{id}": AccessRule(other_user=403, create_request=create_article_request),
    "GET /lectures": AccessRule(other_user=200),
    "GET /lectures/{id}": AccessRule(other_user=200, create_request=create_lecture_request),
    "PUT /lectures/{id}": AccessRule(other_user=403, create_request=create_lecture_request),
    "DELETE /lectures/{id}": AccessRule(other_user=403, create_request=create_lecture_request),
    "POST /lectures/{id}/end": AccessRule(other_user=403, create_request=create_lecture_request),
}

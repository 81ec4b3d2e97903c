from core.tests.helpers import AccessRule

# Any signed-in user may call it; 415 is the answer to the matrix's JSON body.
ACCESS_RULES = {
    "POST /nutrition-labels": AccessRule(other_user=415, create_request=lambda: {"body": {}})
}

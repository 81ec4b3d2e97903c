import re
from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import PhoneVerification
from accounts.tests.factories import UserFactory
from core.tests.helpers import create_client, run_concurrently
from dev.fake_sms import find_latest_message

PHONE = "+8613800138000"


def post_code_request(phone=PHONE):
    return create_client().post("/auth/code", {"phone": phone})


def request_code():
    post_code_request()
    return re.search(r"\d{6}", find_latest_message(PHONE).text).group()


def submit_code(code):
    return create_client().post("/auth/sign-in", {"phone": PHONE, "code": code})


def submit_wrong_code(correct_code):
    return submit_code("111111" if correct_code == "000000" else "000000")


def lock_phone():
    code = request_code()
    for _ in range(5):
        submit_wrong_code(code)
    return code


@pytest.mark.parametrize(
    "text",
    [
        "13800138000",
        "138 0013 8000",
        "+86 138-0013-8000",
        "008613800138000",
        "１３８００１３８０００",
    ],
)
def test_phone_is_normalized_to_e164(text):
    assert post_code_request(text).json() == {"phone": PHONE}


@pytest.mark.parametrize("text", ["12345", "not a number", "+999 1234567"])
def test_invalid_phone_is_refused(text):
    assert post_code_request(text).json()["code"] == "invalid_phone"


def test_correct_code_returns_a_working_token():
    access_token = submit_code(request_code()).json()["tokens"]["access"]

    response = create_client().get("/me", HTTP_AUTHORIZATION=f"Bearer {access_token}")

    assert response.json()["phone"] == PHONE


def test_known_phone_signs_in_to_its_account():
    user = UserFactory(phone=PHONE)

    assert submit_code(request_code()).json()["user"]["id"] == str(user.id)


def test_wrong_code_returns_401():
    response = submit_wrong_code(request_code())

    assert (response.status_code, response.json()["code"]) == (401, "wrong_code")


def test_code_is_stored_as_a_hash():
    request_code()

    assert re.fullmatch("[0-9a-f]{64}", PhoneVerification.objects.get().code_hash)


def test_code_hash_depends_on_the_secret_key(settings):
    code = request_code()

    settings.SECRET_KEY = "another-secret-key-of-at-least-32-bytes"

    assert submit_code(code).json()["code"] == "wrong_code"


def test_code_expires_after_ten_minutes(time_machine):
    code = request_code()

    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    assert submit_code(code).json()["code"] == "code_expired"


def test_correct_code_is_refused_after_five_wrong_ones():
    assert submit_code(lock_phone()).json()["code"] == "sign_in_locked"


def test_resend_is_refused_while_locked():
    lock_phone()

    assert post_code_request().json()["code"] == "sign_in_locked"


def test_resend_keeps_the_attempt_count():
    code = request_code()
    for _ in range(4):
        submit_wrong_code(code)

    assert submit_wrong_code(request_code()).json()["code"] == "sign_in_locked"


def test_lock_ends_after_fifteen_minutes(time_machine):
    lock_phone()

    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert submit_code(request_code()).status_code == 200


def test_sending_is_throttled_per_phone():
    for _ in range(5):
        post_code_request()

    assert post_code_request("138 0013 8000").status_code == 429


def test_sending_is_throttled_per_address():
    for index in range(30):
        post_code_request(f"138001380{index:02d}")

    assert post_code_request("13900139000").status_code == 429


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_get_five_attempts():
    code = request_code()

    responses = run_concurrently([lambda: submit_wrong_code(code)] * 10)

    assert sorted(response.status_code for response in responses) == [401] * 4 + [429] * 6


@pytest.mark.django_db(transaction=True)
def test_code_is_single_use_under_concurrent_requests():
    code = request_code()

    responses = run_concurrently([lambda: submit_code(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]

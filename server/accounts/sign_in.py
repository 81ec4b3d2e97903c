import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework import status

from accounts.models import PhoneVerification, User
from accounts.sms import get_sms_sender
from core.errors import ApiError
from core.gateway import DeliveryError

CODE_LIFETIME = timedelta(minutes=10)
LOCK_DURATION = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5

SMS_TEMPLATES: dict[str, str] = {
    User.Language.ENGLISH: "Your Isletta code is {code}. It expires in 10 minutes.",
    User.Language.CHINESE: "【Isletta】您的验证码是 {code}，10 分钟内有效。",
}


def send_sign_in_code(*, phone: str, language: str) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    with transaction.atomic():
        verification, _ = PhoneVerification.objects.select_for_update().get_or_create(phone=phone)
        if is_locked(verification):
            raise build_locked_error()
        verification.code_hash = hash_code(phone=phone, code=code)
        verification.expires_at = timezone.now() + CODE_LIFETIME
        verification.save()
    try:
        get_sms_sender().send_message(phone=phone, text=SMS_TEMPLATES[language].format(code=code))
    except DeliveryError as error:
        raise ApiError("sms_failed", str(error), status.HTTP_503_SERVICE_UNAVAILABLE) from error


def verify_sign_in_code(*, phone: str, code: str) -> User:
    """Consumes the code and returns the phone's user, creating one at the first sign-in."""
    error = consume_code(phone=phone, code=code)
    if error:
        raise error
    user, _ = User.objects.get_or_create(phone=phone)
    if not user.is_active:
        raise ApiError("account_inactive", "The account is inactive", status.HTTP_403_FORBIDDEN)
    return user


@transaction.atomic
def consume_code(*, phone: str, code: str) -> ApiError | None:
    """Returns the refusal instead of raising it, which would roll back the attempt count."""
    verification = PhoneVerification.objects.select_for_update().filter(phone=phone).first()
    if verification and is_locked(verification):
        return build_locked_error()
    if not verification or not verification.expires_at or verification.expires_at <= timezone.now():
        return ApiError("code_expired", "phone has no current code", status.HTTP_401_UNAUTHORIZED)
    if not constant_time_compare(verification.code_hash, hash_code(phone=phone, code=code)):
        return record_failed_attempt(verification)
    verification.delete()
    return None


def record_failed_attempt(verification: PhoneVerification) -> ApiError:
    verification.failed_attempt_count += 1
    if verification.failed_attempt_count < MAX_ATTEMPT_COUNT:
        verification.save()
        return ApiError("wrong_code", "code does not match", status.HTTP_401_UNAUTHORIZED)
    verification.failed_attempt_count = 0
    verification.expires_at = None
    verification.locked_until = timezone.now() + LOCK_DURATION
    verification.save()
    return build_locked_error()


def hash_code(*, phone: str, code: str) -> str:
    return salted_hmac("accounts.sign_in", f"{phone}:{code}", algorithm="sha256").hexdigest()


def is_locked(verification: PhoneVerification) -> bool:
    return verification.locked_until is not None and verification.locked_until > timezone.now()


def build_locked_error() -> ApiError:
    return ApiError(
        "sign_in_locked",
        f"phone is locked for {LOCK_DURATION} after {MAX_ATTEMPT_COUNT} failed attempts",
        status.HTTP_429_TOO_MANY_REQUESTS,
    )

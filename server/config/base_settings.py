"""Settings that production (config.settings) and development (dev.settings) share."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from celery.schedules import crontab

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "rest_framework_simplejwt.token_blacklist",
    "drf_spectacular",
    "django_filters",
    "core",
    "accounts",
    "profiles",
    "logbook",
    "foods",
    "recognition",
    "nutrition_labels",
    "notifications",
    "staff",
    "consultations",
    "care",
    "devices",
    "community",
    "learning",
    "shop",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "core.middleware.NoStoreMiddleware",
    "core.middleware.Utf8Middleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
# Fits a sync batch of 1,000 entries that each have a full-length Chinese note.
DATA_UPLOAD_MAX_MEMORY_SIZE = 12 * 1024 * 1024

THROTTLE_RATES = {
    "sign_in_code_per_phone": "5/hour",
    "sign_in_code_per_address": "30/hour",
    "sign_in_attempt_per_address": "120/hour",
    "invitation_redemption": "10/hour",
    "photo_recognition": "60/hour",
    "staff_application": "5/day",
    "consultation_creation": "10/day",
    "chat_message": "60/minute",
    "post_creation": "10/hour",
    "post_image_upload": "120/hour",
    "comment_creation": "60/hour",
    "post_report": "30/hour",
    "order_request": "20/hour",
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["djangorestframework_camel_case.parser.CamelCaseJSONParser"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.negotiation.FirstRendererNegotiation",
    "DEFAULT_PAGINATION_CLASS": "core.pagination.NewestFirstPagination",
    "DEFAULT_SCHEMA_CLASS": "core.schema.ApiSchema",
    "DEFAULT_THROTTLE_RATES": THROTTLE_RATES,
    "EXCEPTION_HANDLER": "core.exception_handler.handle_exception",
    "NUM_PROXIES": env.int("TRUSTED_PROXY_COUNT", default=1),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Isletta API",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
    ],
}

CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "delete_expired_credentials": {
        "task": "accounts.tasks.delete_expired_credentials",
        "schedule": crontab(hour=19, minute=0),
    },
    "delete_expired_photos": {
        "task": "recognition.tasks.delete_expired_photos",
        "schedule": crontab(hour=19, minute=15),
    },
    "delete_requested_accounts": {
        "task": "accounts.tasks.delete_requested_accounts",
        "schedule": crontab(hour=19, minute=30),
    },
    "escalate_waiting_consultations": {
        "task": "consultations.tasks.escalate_waiting_consultations",
        "schedule": crontab(minute="*/10"),
    },
    "advance_care_plans": {
        "task": "care.tasks.advance_care_plans",
        "schedule": crontab(minute=5),
    },
    "mark_missed_follow_ups": {
        "task": "care.tasks.mark_missed_follow_ups",
        "schedule": crontab(minute=10),
    },
    "cancel_unpaid_orders": {
        "task": "shop.tasks.cancel_unpaid_orders",
        "schedule": crontab(minute=15),
    },
}

CARB_RECOGNIZER = env.str(
    "CARB_RECOGNIZER", default="recognition.onnx_recognizer.OnnxCarbRecognizer"
)
# The number of meal photos and labels that one server process recognizes at the same time.
INFERENCE_CONCURRENCY = env.int("INFERENCE_CONCURRENCY", default=2)

PHONE_DEFAULT_REGION = env.str("PHONE_DEFAULT_REGION", default="CN")
EMERGENCY_PHONE = env.str("EMERGENCY_PHONE", default="120")
# Care plan dates change at midnight in this zone.
CLINIC_TIME_ZONE = env.str("CLINIC_TIME_ZONE", default="Asia/Shanghai")

"""Development settings: they name the fakes and need no Redis."""

from config.base_settings import *  # noqa: F403
from config.base_settings import INSTALLED_APPS, MIDDLEWARE, REST_FRAMEWORK, THROTTLE_RATES, env

SECRET_KEY = "development-only-secret-key-that-is-long-enough-for-the-deploy-check"
ALLOWED_HOSTS = ["*"]
DATABASES = {"default": env.db("DATABASE_URL", default="postgres:///isletta")}
DATABASES["default"]["NAME"] += env.str("DATABASE_NAME_SUFFIX", default="")

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"
ASGI_APPLICATION = "dev.asgi.application"

# The browser preview is served from another port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]

# Developers and end-to-end tests repeat actions from one address far more often than users do.
REST_FRAMEWORK = {
    **REST_FRAMEWORK,
    "DEFAULT_THROTTLE_RATES": dict.fromkeys(THROTTLE_RATES, "1000/minute"),
}

CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

SMS_SENDER = "dev.fake_sms.FakeSmsSender"
SMS_GATEWAY_URL = ""
SMS_GATEWAY_TOKEN = ""

PUSH_SENDER = "dev.fake_push.FakePushSender"
PUSH_GATEWAY_URL = ""
PUSH_GATEWAY_TOKEN = ""

EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
OPERATOR_EMAIL = "operator@example.com"

# Numbers from the range that is reserved for fiction.
HELPLINE_PHONE = env.str("HELPLINE_PHONE", default="+1 202 555 0199")
CLINIC_PHONE = "+1 202 555 0198"
CLINIC_NAME = "Demo Diabetes Clinic"
CLINIC_ADDRESS = "1 Example Road, Sample District"
BANK_TRANSFER_DETAILS = "Demo Bank, Isletta Supplies, 0000 1111 2222 3333"

DEMO_TIME_ZONE = env.str("DEMO_TIME_ZONE", default="UTC")

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "ERROR"},
    "loggers": {
        "django": {"level": "ERROR"},
        "dev": {"level": env.str("DEV_LOG_LEVEL", default="INFO")},
    },
}

"""Development settings: they name the fakes and need no Redis."""

from config.base_settings import *  # noqa: F403
from config.base_settings import INSTALLED_APPS, MIDDLEWARE, REST_FRAMEWORK, THROTTLE_RATES, env

SECRET_KEY = "development-only-secret-key-that-is-long-enough-for-the-deploy-check"
ALLOWED_HOSTS = ["*"]
DATABASES = {"default": env.db("DATABASE_URL", default="postgres:///isletta")}
DATABASES["default"]["NAME"] += env.str("DATABASE_NAME_SUFFIX", default="")

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"

# The browser preview is served from another port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]

# Developers and end-to-end tests repeat actions from one address far more often than users do.
REST_FRAMEWORK = {
    **REST_FRAMEWORK,
    "DEFAULT_THROTTLE_RATES": dict.fromkeys(THROTTLE_RATES, "1000/minute"),
}

CELERY_TASK_ALWAYS_EAGER = True

SMS_SENDER = "dev.fake_sms.FakeSmsSender"
SMS_GATEWAY_URL = ""
SMS_GATEWAY_TOKEN = ""

# A number from the range that is reserved for fiction.
HELPLINE_PHONE = env.str("HELPLINE_PHONE", default="+1 202 555 0199")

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

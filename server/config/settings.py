"""Production settings. A variable without a default is required at start-up."""

from django.core.exceptions import ImproperlyConfigured

from config.base_settings import *  # noqa: F403
from config.base_settings import env


def get_required_variable(name: str) -> str:
    value = env.str(name)
    if not value.strip():
        raise ImproperlyConfigured(f"Set the {name} environment variable, which is empty")
    return value


SECRET_KEY = get_required_variable("SECRET_KEY")
ALLOWED_HOSTS = get_required_variable("ALLOWED_HOSTS").replace(",", " ").split()

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 2,
    "max_size": env.int("DATABASE_POOL_SIZE", default=20),
    # Seconds until a request without a connection gets a 503, within the app's timeout.
    "timeout": 10,
}

REDIS_URL = get_required_variable("REDIS_URL")
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"socket_connect_timeout": 3, "socket_timeout": 3},
    }
}
CELERY_BROKER_URL = REDIS_URL
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }
}

SMS_SENDER = "accounts.sms.GatewaySmsSender"
SMS_GATEWAY_URL = get_required_variable("SMS_GATEWAY_URL")
SMS_GATEWAY_TOKEN = get_required_variable("SMS_GATEWAY_TOKEN")

PUSH_SENDER = "notifications.push.GatewayPushSender"
# Without a URL, notifications are only listed in the app.
PUSH_GATEWAY_URL = env.str("PUSH_GATEWAY_URL", default="")
PUSH_GATEWAY_TOKEN = env.str("PUSH_GATEWAY_TOKEN", default="")

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
OPERATOR_EMAIL = get_required_variable("OPERATOR_EMAIL")
DEFAULT_FROM_EMAIL = OPERATOR_EMAIL

HELPLINE_PHONE = get_required_variable("HELPLINE_PHONE")
CLINIC_NAME = get_required_variable("CLINIC_NAME")
CLINIC_ADDRESS = get_required_variable("CLINIC_ADDRESS")
CLINIC_PHONE = get_required_variable("CLINIC_PHONE")
BANK_TRANSFER_DETAILS = get_required_variable("BANK_TRANSFER_DETAILS")

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# Without DEBUG, Django's default configuration only mails its errors to ADMINS.
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.log_formatting.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"django": {"level": "ERROR"}},
}

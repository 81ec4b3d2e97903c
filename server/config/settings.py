"""Production settings. A variable without a default is required at start-up."""

from config.base_settings import *  # noqa: F403
from config.base_settings import env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 2,
    "max_size": env.int("DATABASE_POOL_SIZE", default=20),
}

REDIS_URL = env.str("REDIS_URL")
CACHES = {
    "default": {"BACKEND": "django.core.cache.backends.redis.RedisCache", "LOCATION": REDIS_URL}
}
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }
}

SMS_SENDER = "accounts.sms.GatewaySmsSender"
SMS_GATEWAY_URL = env.str("SMS_GATEWAY_URL")
SMS_GATEWAY_TOKEN = env.str("SMS_GATEWAY_TOKEN")

PUSH_SENDER = "notifications.push.GatewayPushSender"
# Without a URL, notifications are only listed in the app.
PUSH_GATEWAY_URL = env.str("PUSH_GATEWAY_URL", default="")
PUSH_GATEWAY_TOKEN = env.str("PUSH_GATEWAY_TOKEN", default="")

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
OPERATOR_EMAIL = env.str("OPERATOR_EMAIL")
DEFAULT_FROM_EMAIL = OPERATOR_EMAIL

HELPLINE_PHONE = env.str("HELPLINE_PHONE")
CLINIC_NAME = env.str("CLINIC_NAME")
CLINIC_ADDRESS = env.str("CLINIC_ADDRESS")
CLINIC_PHONE = env.str("CLINIC_PHONE")
BANK_TRANSFER_DETAILS = env.str("BANK_TRANSFER_DETAILS")

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
